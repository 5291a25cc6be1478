import pTimeout from 'p-timeout';
import {createBackground} from './background.js';
import {createCertificates} from './certificates.js';
import {openDatabase} from './db/database.js';
import {migrate} from './db/migrate.js';
import {createResponseCache} from './messages/responseCache.js';
import {openInboxWatch} from './messages/watch.js';
import {createLog} from './monitoring/log.js';
import {createMetrics} from './monitoring/metrics.js';
import {SECOND} from './units.js';
import {openMailWorkers} from './workers/pool.js';

const CLOSE_GRACE = {milliseconds: 3 * SECOND, message: false};

/** What HTTP, SMTP and the jobs share. `own` takes each part that must be closed. */
export const openContext = async (services, own) => {
  const {DATABASE_URL: url, LOG_LEVEL} = services.settings;
  const log = createLog(LOG_LEVEL);
  const metrics = createMetrics();
  const background = createBackground({log, metrics});
  await migrate({url, log});

  const pools = [];
  const openPool = size => {
    pools.push(openDatabase({url, size, log}));
    return pools.at(-1);
  };
  own({
    close: async () => {
      await pTimeout(background.settled(), CLOSE_GRACE);
      await pTimeout(Promise.all(pools.map(db => db.close())), CLOSE_GRACE);
    },
  });

  return {
    ...services,
    log,
    metrics,
    background,
    openPool,
    responseCache: createResponseCache(services.settings),
    certificates: own(createCertificates(services.settings, log)),
    workers: own(openMailWorkers({...services, log, metrics})),
    inboxes: own(await openInboxWatch({url, log, metrics})),
  };
};
