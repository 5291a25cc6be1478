import {openContext} from './context.js';
import {startHttp} from './http/listener.js';
import {startJobs} from './jobs/scheduler.js';
import {startMetrics} from './monitoring/listener.js';
import {startSmtp} from './smtp/listener.js';

/**
 * Wires the whole server from `settings`, `clock`, `resolver`, and an optional
 * `verifier` and `pushSender`. `extendApp(app)` may add to the Fastify app.
 */
export const startServer = async ({extendApp, ...services}) => {
  const parts = [];
  const own = part => {
    parts.push(part);
    return part;
  };
  const close = async () => {
    while (parts.length > 0) {
      await parts.pop()?.close();
    }
  };

  try {
    const {openPool, ...shared} = await openContext(services, own);
    const {settings, log, certificates} = shared;
    // A pool each, so that neither a rush of calls nor a job holds up delivery.
    const withPool = size => ({...shared, db: openPool(size)});
    const api = withPool(settings.DATABASE_CONNECTIONS);

    const monitor = own(await startMetrics(api));
    const jobs = own(startJobs(withPool(8)));
    let smtp;
    const isReceiving = () => smtp?.isListening();
    const http = own(await startHttp({...api, isReceiving}, extendApp));
    // Started last and so closed first: waiting calls still get the mail in flight.
    smtp = own(await startSmtp(withPool(6)));

    const addresses = {
      httpUrl: http.url,
      smtpPort: smtp.port,
      metricsUrl: monitor?.url,
    };
    log.info(addresses, 'listening');
    return {
      ...addresses,
      runDueJobs: jobs.runDue,
      reloadCertificates: certificates.reload,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
