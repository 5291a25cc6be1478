import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

const withoutBlanks = source =>
  Object.entries(source)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');

/** `overrides`, over the process's environment, over `.env`. A blank is unset. */
export const readEnvironment = (overrides = {}) => {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return Object.fromEntries(
    withoutBlanks({...file, ...process.env, ...overrides}),
  );
};
