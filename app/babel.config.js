module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
