const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper would bundle a second icon font, of 1.3 MB. The app draws only Ionicons.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons')
      ? '@expo/vector-icons/Ionicons'
      : name,
    platform,
  );

module.exports = config;
