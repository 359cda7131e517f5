import { centred, GUTTER, RADIUS, raised, stylesHook } from '../../theme';

export const useStyles = stylesHook((colors) => ({
  state: { marginRight: 10 },
  locked: { opacity: 0.5, pointerEvents: 'none' },
  tiles: { margin: -4 },
  cell: { padding: 4 },
  tile: {
    ...raised(colors, RADIUS.button),
    ...centred,
    minHeight: 64,
    paddingVertical: 8,
    gap: 4,
  },
  chosenTile: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
  wrongTile: { borderColor: colors.error },
  units: { flexGrow: 1 },
  previewCard: { paddingHorizontal: GUTTER },
  previewOpened: { marginTop: GUTTER },
}));
