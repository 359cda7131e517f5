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
  immer: true,
  // One module in place of 59.
  axios: false,
};

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    { ...context, isESMImport: AS_IMPORT[name] ?? context.isESMImport },
    WHOLE_SET.test(name) ? ICON_SET : name,
    platform,
  );

// A bundle lists its modules by id, and compresses 2% better with each package's together.
const IDS_PER_PACKAGE = 10_000;
config.serializer.createModuleIdFactory = () => {
  const ids = new Map();
  const nextIds = new Map();
  return (path) => {
    if (!ids.has(path)) {
      const owner = /.*node_modules.(@[^/]+.)?[^/]+/.exec(path)?.[0];
      ids.set(path, nextIds.get(owner) ?? nextIds.size * IDS_PER_PACKAGE);
      nextIds.set(owner, ids.get(path) + 1);
    }
    return ids.get(path);
  };
};

module.exports = writeIconSet().then(() => config);
