import { raised, RADIUS, stylesHook } from '../../theme';

export const useFieldBox = stylesHook((colors) => ({
  box: {
    ...raised(colors, RADIUS.field),
    borderColor: colors.outline,
    minHeight: 56,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: colors.error },

  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 12,
    fontSize: 16,
    color: colors.onSurface,
  },
  lines: { minHeight: 104, textAlignVertical: 'top' },
  button: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: 10,
  },
}));
