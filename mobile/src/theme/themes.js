import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as paper } from 'react-native-paper';
import { DARK, LIGHT } from './palettes';
import { TYPE } from './scales';

// Paper's buttons and chips read `labelLarge`, and its text inputs `bodyLarge`.
const fonts = { ...TYPE, labelLarge: TYPE.label, bodyLarge: TYPE.body };

// A palette sets every role of Paper's that the app shows, so one base serves both.
const themeOf = (navigation, palette) => ({
  ...paper,
  dark: navigation.dark,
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
  dark: themeOf(DarkTheme, DARK),
  light: themeOf(DefaultTheme, LIGHT),
};
