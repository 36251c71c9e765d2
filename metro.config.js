const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so Home does not wait for the quiz bank or the charts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is written into the bundle, and Metro would otherwise reuse the one from the last build.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
