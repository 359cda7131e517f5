import { RADIUS, raised, stylesHook, TEXT_BOX_HEIGHT } from '../../theme';

/** The look of a `TextBox`, for fields that are not typed in. */
export const useFieldBox = stylesHook((colors) => ({
  box: {
    ...raised(colors, RADIUS.field),
    borderColor: colors.outline,
    minHeight: TEXT_BOX_HEIGHT,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  wrong: { borderColor: colors.error },

  button: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: 10,
  },
}));
