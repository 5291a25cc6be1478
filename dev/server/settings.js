import {readEnvironment} from '../../server/src/settings/environment.js';
import {port} from '../../server/src/settings/kinds.js';
import {readSettings} from '../../server/src/settings/read.js';
import {optional, SETTINGS} from '../../server/src/settings/table.js';

const LIFTED = 1e9;

const DEFAULTS = {
  DATABASE_URL: 'postgres://localhost/dewpost_dev',
  SHARED_DOMAINS:
    'dewpost.test,dewbox.test,mistmail.test,drizzle.test,morningdew.test,brieflet.test',
  MX_HOST: 'mx.dewpost.test',
  LOG_LEVEL: 'warn',
  // Every script, test and phone on a developer's desk is the same client.
  ...Object.fromEntries(
    Object.keys(SETTINGS)
      .filter(name => /CLIENT_|DEVICE_/.test(name))
      .map(name => [name, LIFTED]),
  ),
};

export const readDevSettings = overrides =>
  readSettings(
    {...DEFAULTS, ...readEnvironment(overrides)},
    {...SETTINGS, PREVIEW_PORT: optional(port, 5173)},
  );
