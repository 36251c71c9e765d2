const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so Home does not wait for the quiz bank or the charts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
