import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { centred, useColors } from '../../theme';

export function Icon({ name, size = 20, tone = 'onSurface' }) {
  // The build ships only the names that it finds written out.
  if (!(name in Ionicons.glyphMap)) console.error(`There is no icon ${name}.`);
  return (
    <View aria-hidden style={[centred, { width: size, height: size }]}>
      <Ionicons
        name={name}
        size={size}
        color={useColors()[tone]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}

/** An icon in a circle of the indigo wash. */
export function IconDisc({ name, size = 40 }) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors().primaryContainer,
  };
  return (
    <View style={[centred, disc]}>
      <Icon name={name} size={size * 0.48} tone="primary" />
    </View>
  );
}
