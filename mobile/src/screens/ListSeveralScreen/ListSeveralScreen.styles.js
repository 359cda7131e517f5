import { centred, covering, RADIUS, stylesHook, TOUCH } from '../../theme';

const PHOTO = 2 * TOUCH + 8;

export const useStyles = stylesHook((colors) => ({
  state: { marginRight: 10 },
  row: { padding: 10, paddingBottom: 2 },
  wrongRow: { borderColor: colors.error },
  photo: {
    ...centred,
    width: PHOTO,
    height: PHOTO,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
  covering,
  photoTag: { position: 'absolute', left: 4, bottom: 4 },
  input: { minHeight: TOUCH, paddingTop: 8, paddingBottom: 8 },
  price: { flexGrow: 1, flexShrink: 1, flexBasis: 70 },
  tools: { marginLeft: 'auto' },
  problems: { paddingBottom: 8 },
  bar: { height: 6, borderRadius: 3 },
}));
