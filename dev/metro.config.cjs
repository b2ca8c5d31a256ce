const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
