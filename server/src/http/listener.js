import {bind} from '../bind.js';
import {SECOND} from '../units.js';
import {createApp} from './app.js';
import {createCloser} from './closing.js';
import {limitConnections} from './connections.js';

// Longer than the minute that proxies keep a spare connection for.
const IDLE_LIMIT = 75 * SECOND;

export const startHttp = async (context, extendApp) => {
  const {settings, certificates, inboxes} = context;
  const requestTimeout = Math.ceil(settings.HTTP_REQUEST_SECONDS * SECOND);
  const timeouts = {
    requestTimeout,
    connectionsCheckingInterval: Math.ceil(requestTimeout / 4),
  };
  const pair = certificates.load('HTTPS', renewed =>
    app.server.setSecureContext(renewed),
  );
  const app = await createApp(context, extendApp, {
    http: timeouts,
    https: pair && {...pair, ...timeouts, handshakeTimeout: requestTimeout},
    requestTimeout,
    connectionTimeout: IDLE_LIMIT,
    keepAliveTimeout: IDLE_LIMIT,
    return503OnClosing: false,
  });
  limitConnections(app.server, settings);
  const closeApp = createCloser(app);
  await bind(settings, ['HOST', 'PORT'], at =>
    app.listen({...at, backlog: 4096}),
  );

  const close = () => {
    inboxes.endWaits();
    return closeApp();
  };
  return {url: app.listeningOrigin, close};
};
