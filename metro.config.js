const { existsSync, readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFile = `${__dirname}/.env`;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so what Metro cached is stale once they change.
  cacheVersion: existsSync(envFile) ? readFileSync(envFile, 'utf8') : 'no .env',
});
