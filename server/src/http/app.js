import Fastify, {LogController} from 'fastify';
import {addressRoutes} from '../addresses/routes.js';
import {deviceRoutes} from '../devices/routes.js';
import {domainRoutes} from '../domains/routes.js';
import {feedbackRoutes} from '../feedback/routes.js';
import {messageRoutes} from '../messages/routes.js';
import {healthRoutes} from '../monitoring/routes.js';
import {subscriptionRoutes} from '../subscriptions/routes.js';
import {MAX_BODY_BYTES, readBodiesAsJson} from './bodies.js';
import {answerError} from './errorHandler.js';
import {notFound} from './errors.js';
import {serveOpenApi} from './openapi.js';

const ROUTES = [
  healthRoutes,
  addressRoutes,
  messageRoutes,
  subscriptionRoutes,
  domainRoutes,
  deviceRoutes,
  feedbackRoutes,
];

const HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** The API, apart from its listener. `serverOptions` are Fastify's. */
export const createApp = async (context, extendApp, serverOptions) => {
  const {log, metrics, settings} = context;
  const app = Fastify({
    ...serverOptions,
    loggerInstance: log,
    // A child logger per request would stay allocated for the whole of each long poll.
    childLoggerFactory: logger => logger,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
    // Coercion would read `{"read": null}` as false.
    ajv: {customOptions: {coerceTypes: false}},
  });

  readBodiesAsJson(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(notFound(), request, reply),
  );
  app.addHook('onSend', ({method, routeOptions}, reply, payload, done) => {
    const call = {
      method,
      route: routeOptions.url ?? '',
      status: reply.statusCode,
    };
    metrics.calls.inc(call);
    log.debug(call, 'call answered');
    reply.headers(HEADERS);
    done();
  });

  await extendApp?.(app);
  await serveOpenApi(app);
  ROUTES.forEach(addRoutes => addRoutes(app, context));
  return app;
};
