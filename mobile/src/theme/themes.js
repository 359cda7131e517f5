import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// By the package's name these two would bring every Paper component into the bundle.
import {
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper/lib/module/styles/themes';
import { DARK, LIGHT } from './palettes';
import { TYPE } from './scales';

const SYSTEM_FONT = { fontFamily: 'System', letterSpacing: 0 };

const fonts = Object.fromEntries(
  Object.entries(TYPE).map(([name, [fontSize, fontWeight, lineHeight]]) => [
    name,
    { ...SYSTEM_FONT, fontSize, fontWeight, lineHeight },
  ]),
);

const themeOf = (paper, navigation, palette) => ({
  ...paper,
  colors: { ...paper.colors, ...palette },
  fonts: { ...paper.fonts, ...fonts },
  navigation: {
    ...navigation,
    colors: {
      ...navigation.colors,
      background: palette.background,
      card: palette.surface,
    },
  },
});

export const THEMES = {
  dark: themeOf(MD3DarkTheme, DarkTheme, DARK),
  light: themeOf(MD3LightTheme, DefaultTheme, LIGHT),
};
