const { getDefaultConfig } = require('expo/metro-config');
const { ICON_SET, writeIconSet } = require('./icons/subset');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, and not when it is imported.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// All of Ionicons is 390 KB, and Paper would add another font, of 1.3 MB, which nothing draws.
const WHOLE_SET = /vector-icons\/(Ionicons|MaterialCommunityIcons)$/;

// Packages with one build for `import` and another for `require`, and whether to take the first.
const AS_IMPORT = {
  // Metro takes an inlined import for a `require`, and would bundle both.
  '@reduxjs/toolkit': true,
  // One module in place of 59.
  axios: false,
};

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    { ...context, isESMImport: AS_IMPORT[name] ?? context.isESMImport },
    WHOLE_SET.test(name) ? ICON_SET : name,
    platform,
  );

module.exports = writeIconSet().then(() => config);
