import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// By the package's name these two would bring every Paper component into the bundle.
import {
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper/lib/module/styles/themes';
import { DARK, LIGHT } from './palettes';
import { TYPE } from './scales';

// Paper's buttons and chips read `labelLarge`, and its text inputs `bodyLarge`.
const fonts = { ...TYPE, labelLarge: TYPE.label, bodyLarge: TYPE.body };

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
