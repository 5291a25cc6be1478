import {createConnection} from './connection.js';
import {createMailer} from './mailer.js';
import {createRoutes} from './routes.js';
import {serveBuild, serveSources} from './vite.js';

// Loopback whatever HOST says, since the /dev controls trust what is relayed.
const HOST = '127.0.0.1';
const RELAYED = ['/v1/', '/dev/'];

const reachable = host => (['0.0.0.0', '::'].includes(host) ? HOST : host);

/**
 * Serves the preview of a running dev server, from the sources or, given
 * `outDir`, from a build.
 */
export const startPreview = async ({server, port, outDir}) => {
  const smtp = {
    host: reachable(server.settings.SMTP_HOST),
    port: server.smtpPort,
  };
  const sendMail = createMailer(smtp);
  const {middleware, cutLink} = createConnection();
  const routes = await createRoutes({smtp, sendMail, cutLink});

  const mount = ({middlewares}) => {
    middlewares.use('/preview', routes);
    RELAYED.forEach(prefix => middlewares.use(prefix, middleware));
  };

  const {httpServer, close} = await (outDir ? serveBuild : serveSources)({
    host: HOST,
    port,
    outDir,
    plugins: [
      {name: 'panel', configureServer: mount, configurePreviewServer: mount},
    ],
    proxy: Object.fromEntries(RELAYED.map(prefix => [prefix, server.httpUrl])),
  });

  return {url: `http://${HOST}:${httpServer.address().port}`, sendMail, close};
};
