import { stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  solid: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    pointerEvents: 'auto',
  },
  barRoom: { height: 48 },
  paused: {
    backgroundColor: colors.warningContainer,
    borderColor: colors.warning,
  },
}));
