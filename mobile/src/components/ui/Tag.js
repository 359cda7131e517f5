import { View } from 'react-native';
import { stylesHook, useColors } from '../../theme';
import { Text } from './Text';

const GROUNDS = {
  onSurfaceVariant: 'surfaceVariant',
  onFill: 'fill',
  onScrim: 'scrim',
};

/** `tone`: primary is waiting, success going well, warning needs you, error refused, and the default over. */
export function Tag({ label, tone = 'onSurfaceVariant', style }) {
  const styles = useStyles();
  const backgroundColor = useColors()[GROUNDS[tone] ?? `${tone}Container`];
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      <Text type="tag" tone={tone} style={styles.capitals}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = stylesHook(() => ({
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6 },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.3 },
}));
