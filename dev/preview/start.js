import {fileURLToPath} from 'node:url';
import {createServer, preview} from 'vite';
import {createConnection} from './connection.js';
import {createMailer} from './mailer.js';
import {createRoutes} from './routes.js';

// Loopback whatever HOST says, since the /dev controls trust what is relayed.
const HOST = '127.0.0.1';
const RELAYED = ['/v1/', '/dev/'];

export const configFile = fileURLToPath(
  new URL('../web/vite.config.js', import.meta.url),
);

const serveSources = async ({plugins, options}) => {
  const vite = await createServer({configFile, plugins, server: options});
  try {
    return await vite.listen();
  } catch (error) {
    await vite.close();
    throw error;
  }
};

const serveBuild = ({plugins, options, outDir}) =>
  preview({configFile, plugins, preview: options, build: {outDir}});

/**
 * Serves the preview of a running dev server, from the sources or, given
 * `outDir`, from a build.
 */
export const startPreview = async ({server, port, outDir}) => {
  const smtp = {host: server.settings.smtpHost, port: server.smtpPort};
  const sendMail = createMailer(smtp);
  const {middleware, dropCalls} = createConnection();
  const routes = await createRoutes({smtp, sendMail, dropCalls});

  const mount = ({middlewares}) => {
    middlewares.use('/preview', routes);
    RELAYED.forEach(prefix => middlewares.use(prefix, middleware));
  };

  const vite = await (outDir ? serveBuild : serveSources)({
    outDir,
    plugins: [
      {name: 'panel', configureServer: mount, configurePreviewServer: mount},
    ],
    options: {
      host: HOST,
      port,
      strictPort: true,
      proxy: Object.fromEntries(
        RELAYED.map(prefix => [prefix, server.httpUrl]),
      ),
    },
  });

  return {
    url: `http://${HOST}:${vite.httpServer.address().port}`,
    sendMail,
    close: () => vite.close(),
  };
};
