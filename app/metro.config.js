const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Loads each module at its first use, so that a launch runs only what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
