import { centred, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  avatar: { borderRadius: 16, padding: 2 },
  figure: { flexGrow: 1, minWidth: '28%' },
  badge: {
    ...centred,
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 34,
    height: 34,
    borderRadius: 17,
    backgroundColor: colors.fill,
    borderWidth: 3,
    borderColor: colors.background,
  },
}));
