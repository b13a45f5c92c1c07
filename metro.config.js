const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    // Evaluates a module when one of its exports is first used, which keeps arktype and other
    // large dependencies off the launch path.
    inlineRequires: true,
  },
});

module.exports = config;
