import {startServer} from '../../server/src/server.js';
import {ensureDatabase} from './database.js';
import {devRoutes} from './routes.js';
import {readDevSettings} from './settings.js';
import {openStandIns} from './standIns.js';

/** The real server with stand-ins and /dev routes. `env` overrides any setting. */
export const startDevServer = async env => {
  const settings = readDevSettings(env);
  await ensureDatabase(settings.DATABASE_URL);
  const {services: standIns, close: closeStandIns} =
    await openStandIns(settings);

  const starting = startServer({
    ...standIns,
    settings,
    extendApp: app =>
      devRoutes(app, standIns, async () => (await starting).runDueJobs()),
  });
  const server = await starting.catch(async error => {
    await closeStandIns();
    throw error;
  });

  let closing;
  const close = () => (closing ??= server.close().then(closeStandIns));
  return {...server, settings, standIns, close};
};
