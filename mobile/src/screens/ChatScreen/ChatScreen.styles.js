import { column, GUTTER, raised, stylesHook, WIDTH } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  thread: { ...column(WIDTH.readable), padding: GUTTER, gap: 8 },
  bubble: {
    ...raised(colors, 18),
    maxWidth: '82%',
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 4,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.fill,
    borderColor: colors.fill,
  },
  box: {
    flex: 1,
    minHeight: 44,
    borderRadius: 22,
    backgroundColor: colors.background,
  },
  input: { maxHeight: 120, paddingVertical: 11 },
  attachment: { width: 72 },
}));
