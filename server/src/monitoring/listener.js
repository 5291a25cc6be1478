import Fastify from 'fastify';
import {collectDefaultMetrics} from 'prom-client';
import {bind} from '../bind.js';

// The other figures matter most when the database is down, so this one may not fail.
const databaseSize = db =>
  db.row('select pg_database_size(current_database()) as size').then(
    ({size}) => size,
    () => NaN,
  );

/** Serves metrics on a port of their own, and only if one is set. */
export const startMetrics = async ({settings, metrics, db}) => {
  if (settings.METRICS_PORT === undefined) {
    return undefined;
  }
  const {registry} = metrics;
  collectDefaultMetrics({register: registry});
  metrics.gauge('database_size_bytes', 'Size on disk', () => databaseSize(db));

  const app = Fastify({forceCloseConnections: true});
  app.get('/metrics', (request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  await bind(settings, ['METRICS_HOST', 'METRICS_PORT'], at => app.listen(at));
  return {url: `${app.listeningOrigin}/metrics`, close: () => app.close()};
};
