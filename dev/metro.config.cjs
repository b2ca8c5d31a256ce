const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../app/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions =
  appConfig.transformer.getTransformOptions;
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
