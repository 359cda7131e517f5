import { GUTTER, HALF_GAP, RADIUS, raised, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  top: {
    position: 'absolute',
    top: 12,
    left: 60,
    right: 60,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  message: {
    ...raised(colors, RADIUS.button),
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  chosen: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  row: { alignSelf: 'center', maxWidth: '100%' },
  cards: { paddingHorizontal: GUTTER - HALF_GAP },
  card: { margin: HALF_GAP },
  alone: { alignSelf: 'center' },
}));
