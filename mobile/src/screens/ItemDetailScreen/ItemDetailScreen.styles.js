import { stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  overPhoto: {
    position: 'absolute',
    left: 12,
    right: 12,
    pointerEvents: 'box-none',
  },
  paused: {
    backgroundColor: colors.warningContainer,
    borderColor: colors.warning,
  },
}));
