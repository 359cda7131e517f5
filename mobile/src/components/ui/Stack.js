import { View } from 'react-native';
import { GUTTER, RADIUS, raised, stylesHook } from '../../theme';
import { Touch } from './Touch';

export function Stack({ gap = 8, align, grow, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[{ gap, alignItems: align }, grow && styles.grow, style]}
      {...props}
    />
  );
}

/** `lineGap` is between the lines of one that wraps. */
export function Row({
  align = 'center',
  wrap,
  lineGap,
  spread,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Stack
      align={align}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        { rowGap: lineGap },
        style,
      ]}
      {...props}
    />
  );
}

export function Card({ gap = 12, style, ...props }) {
  const Frame = props.onPress ? Touch : View;
  return <Frame style={[useStyles().card, { gap }, style]} {...props} />;
}

const useStyles = stylesHook((colors) => ({
  card: { ...raised(colors, RADIUS.card), padding: GUTTER },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
}));
