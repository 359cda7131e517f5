import { column, GUTTER, raised, stylesHook, TOUCH, WIDTH } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  thread: {
    ...column(WIDTH.readable),
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  row: { paddingVertical: 4 },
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
  failed: { backgroundColor: colors.errorContainer, borderColor: colors.error },
  remedies: { justifyContent: 'flex-end', marginVertical: 4 },
  earlier: { margin: GUTTER },
  missing: { justifyContent: 'center', paddingLeft: GUTTER },
  marker: { position: 'absolute', bottom: 12, alignSelf: 'center' },
  box: { flex: 1, backgroundColor: colors.background },
  outline: { borderRadius: TOUCH / 2 },
  input: { minHeight: TOUCH, maxHeight: 120 },
  send: { marginLeft: 6 },
  attachment: { width: 72 },
}));
