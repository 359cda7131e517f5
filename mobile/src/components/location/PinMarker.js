import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { Text } from '../ui/Text';

export const PinMarker = ({ pin, onPress }) => (
  <Marker
    coordinate={{ latitude: pin.lat, longitude: pin.lng }}
    anchor={{ x: 0.5, y: 0.5 }}
    accessibilityLabel={pin.name}
    stopPropagation
    onPress={() => onPress(pin)}
  >
    <View
      style={[
        styles.pill,
        { backgroundColor: pin.fill, borderColor: pin.edge },
      ]}
    >
      <Text
        type="label"
        centre
        maxFontSizeMultiplier={1.3}
        style={{ color: pin.ink }}
      >
        {pin.text}
      </Text>
    </View>
  </Marker>
);

const styles = StyleSheet.create({
  pill: {
    minWidth: 32,
    paddingVertical: 5,
    paddingHorizontal: 9,
    borderRadius: 16,
    borderWidth: 1,
  },
});
