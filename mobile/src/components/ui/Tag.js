import { View } from 'react-native';
import { useColors } from '../../theme';
import { Text } from './Text';

const SHAPE = { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6 };
const CAPITALS = { textTransform: 'uppercase', letterSpacing: 0.3 };

const GROUNDS = {
  onSurfaceVariant: 'surfaceVariant',
  onFill: 'fill',
  onScrim: 'scrim',
};

/** `tone`: primary is waiting, success going well, warning needs you, error refused, and the default over. */
export function Tag({ label, tone = 'onSurfaceVariant', style }) {
  const backgroundColor = useColors()[GROUNDS[tone] ?? `${tone}Container`];
  return (
    <View style={[SHAPE, { backgroundColor }, style]}>
      <Text type="tag" tone={tone} style={CAPITALS}>
        {label}
      </Text>
    </View>
  );
}
