const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inline requires, a module runs at its first use instead of at launch. An import without
// bindings still runs in order. Tree shaking, which .env.production enables, needs import support.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
