import {once} from 'node:events';
import http from 'node:http';
import {fileURLToPath} from 'node:url';
import {createServer, preview} from 'vite';

export const configFile = fileURLToPath(
  new URL('../web/vite.config.js', import.meta.url),
);

/** As middleware, Vite leaves signals and a busy port's error to us. */
export const serveSources = async ({host, port, plugins, proxy}) => {
  const httpServer = http.createServer().listen(port, host);
  await once(httpServer, 'listening');
  const vite = await createServer({
    configFile,
    plugins,
    server: {middlewareMode: true, ws: {server: httpServer}, proxy},
  });
  httpServer.on('request', vite.middlewares);
  const close = async () => {
    httpServer.close().closeAllConnections();
    await vite.close();
  };
  return {httpServer, close};
};

export const serveBuild = ({host, port, plugins, proxy, outDir}) =>
  preview({configFile, plugins, preview: {host, port, proxy}, build: {outDir}});
