const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// babel.config.js writes these into the bundle.
const SETTINGS = ['DEWPOST_SERVER_URL', 'PORT'];

const envFile = join(__dirname, '.env');
const saved = existsSync(envFile)
  ? parseEnv(readFileSync(envFile, 'utf8'))
  : {};
for (const name of SETTINGS) {
  process.env[name] ??= saved[name] ?? '';
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Code compiled for other settings must not come back from the cache.
  cacheVersion: JSON.stringify(SETTINGS.map(name => process.env[name])),
});
