const { getDefaultConfig } = require("expo/metro-config");

/**
 * Returns Expo's Metro configuration with SVG files compiled to components, and with each module
 * evaluated on first use rather than when it is imported.
 * @param {string} projectRoot
 */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
  config.resolver.sourceExts.push("svg");
  return config;
};
