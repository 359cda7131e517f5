import { View } from 'react-native';
import { GUTTER, raised, RADIUS, stylesHook } from '../../theme';
import { Touch } from './Touch';

export const Stack = ({ gap = 8, align, grow, style, ...props }) => (
  <View
    style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]}
    {...props}
  />
);

export const Row = ({ align = 'center', wrap, spread, style, ...props }) => (
  <Stack
    align={align}
    style={[
      { flexDirection: 'row' },
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

export function Card({ gap = 12, style, ...props }) {
  const Frame = props.onPress ? Touch : View;
  return <Frame style={[useStyles().card, { gap }, style]} {...props} />;
}

const useStyles = stylesHook((colors) => ({
  card: { ...raised(colors, RADIUS.card), padding: GUTTER },
}));
