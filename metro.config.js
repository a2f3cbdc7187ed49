const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A named import is evaluated on first use, which keeps large libraries out of start-up.
// Default, namespace and side-effect imports are still evaluated with the importing file.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
