import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export * from './scales';

export const useColors = () => useTheme().colors;

/** Turns `(colors) => styles` into a hook. Each theme's sheet is made once. */
export function stylesHook(describe) {
  const sheets = new WeakMap();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors))
      sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}

/** Depth comes from a slightly lighter surface with a thin border. */
export const raised = (colors, borderRadius) => ({
  backgroundColor: colors.surface,
  borderColor: colors.outlineVariant,
  borderWidth: 1,
  borderRadius,
});

export const centred = { alignItems: 'center', justifyContent: 'center' };

export const covering = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
};

export const column = (maxWidth) => ({
  width: '100%',
  maxWidth,
  alignSelf: 'center',
});
