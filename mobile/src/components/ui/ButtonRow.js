import { Children } from 'react';
import { View } from 'react-native';
import { stylesHook } from '../../theme';

// Just short of the whole row, so that rounding cannot wrap it.
const ROW_PERCENT = 99.9;

/**
 * Buttons side by side, with equal widths or in the proportion of `shares`.
 * One whose label outgrows its share, as with large text, takes a line of its own.
 */
export function ButtonRow({
  shares,
  gap = 12,
  align = 'flex-start',
  children,
}) {
  const styles = useStyles();
  const cells = Children.toArray(children);
  const parts = shares ?? cells.map(() => 1);
  const whole = parts.reduce((sum, part) => sum + part);
  return (
    <View
      style={[
        styles.row,
        { alignItems: align, rowGap: gap, marginHorizontal: -gap / 2 },
      ]}
    >
      {cells.map((cell, index) => (
        <View
          key={cell.key}
          style={[
            styles.cell,
            {
              flexGrow: parts[index],
              minWidth: `${(ROW_PERCENT * parts[index]) / whole}%`,
              paddingHorizontal: gap / 2,
            },
          ]}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

const useStyles = stylesHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexShrink: 1 },
}));
