import {createResolver} from './domains/resolver.js';
import {runUntilStopped} from './runUntilStopped.js';
import {startServer} from './server.js';
import {readEnvironment} from './settings/environment.js';
import {importService, requireHttps} from './settings/production.js';
import {readSettings} from './settings/read.js';

await runUntilStopped(async () => {
  const settings = readSettings(readEnvironment());
  requireHttps(settings);
  const server = await startServer({
    settings,
    clock: {now: () => new Date()},
    resolver: createResolver(settings),
    verifier: await importService(settings, 'RECEIPT_VERIFIER', 'verify'),
    pushSender: await importService(settings, 'PUSH_SENDER', 'send'),
  });
  process.on('SIGHUP', server.reloadCertificates);
  return server;
});
