const FOLDER = '@expo/vector-icons/build/vendor/react-native-vector-icons';

module.exports = {
  FONT: require.resolve(`${FOLDER}/Fonts/Ionicons.ttf`),
  GLYPHS: require(`${FOLDER}/glyphmaps/Ionicons.json`),
};
