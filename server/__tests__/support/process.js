import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {readDevSettings} from '../../../dev/server/settings.js';
import {clientsOf} from './clients.js';
import {TEST_ENV} from './server.js';
import {until} from './until.js';

export const PRODUCTION_ENTRY = 'server/src/main.js';
const {scripts} = createRequire(import.meta.url)('../../../package.json');
const PRODUCTION_NODE_ARGS = scripts.server.match(/--\S+/g);

export const PUBLISHER_MODULE = fileURLToPath(
  new URL('./publisher.js', import.meta.url),
);

/** Runs an entry point as a process, which is killed when test `t` ends. */
export const runEntry = (t, entry, env, {nodeArgs = [], ...options} = {}) => {
  const script = fileURLToPath(new URL(`../../../${entry}`, import.meta.url));
  const child = spawn(process.execPath, [...nodeArgs, script], {
    env: {...process.env, ...TEST_ENV, ...env},
    ...options,
  });
  t.after(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  return {
    child,
    output: () => output,
    /** Each log line that is complete so far. */
    logs: () =>
      output
        .split('\n')
        .slice(0, -1)
        .map(line => JSON.parse(line)),
    exitCode: once(child, 'close').then(([code]) => code),
    /** The match, once the process has printed it. */
    printed: pattern =>
      until(
        () =>
          pattern.exec(output) ?? assert.equal(child.exitCode, null, output),
      ),
  };
};

/** The production server as a process, with its clients. `env` must name a database. */
export const startProduction = async (t, env) => {
  const {SHARED_DOMAINS, MX_HOST} = readDevSettings(TEST_ENV);
  const running = runEntry(
    t,
    PRODUCTION_ENTRY,
    {
      SHARED_DOMAINS: SHARED_DOMAINS.join(),
      MX_HOST,
      LOG_LEVEL: 'info',
      ...env,
    },
    {nodeArgs: PRODUCTION_NODE_ARGS},
  );
  const [line] = await running.printed(/^{.*"msg":"listening"}$/m);
  const addresses = JSON.parse(line);
  return {...running, ...addresses, ...clientsOf(addresses, env.DATABASE_URL)};
};
