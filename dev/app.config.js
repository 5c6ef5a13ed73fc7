const path = require('node:path');

const { getConfig } = require('expo/config');

const { _internal, ...rootConfig } = getConfig(path.dirname(__dirname)).exp;

// Asset paths are relative to the Expo project, which is one level deeper here.
module.exports = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./assets/', '"../assets/'));
