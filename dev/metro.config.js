const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// The web bundle inlines app.config.js, which holds the API's port, and Metro caches the result.
config.cacheVersion = `api-port-${process.env.PORT}`;

module.exports = config;
