import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { covering } from '../../theme';

// A standalone Android app crashes on a map without a Google key. Expo Go has its own.
export const MAP_AVAILABLE =
  Platform.OS !== 'android' ||
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
  Constants.expoConfig.extra.hasAndroidMapsKey;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const regionOf = (point) =>
  point
    ? { ...coordinateOf(point), latitudeDelta: 0.015, longitudeDelta: 0.015 }
    : { latitude: 25, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

/**
 * Moves to `focus` whenever that changes, and reports its centre through `onMove`.
 * `area` is `{ lat, lng, metres }`, where no metres means an exact spot.
 */
export function PlaceMap({ focus, onMove, area, home, fix }) {
  const { dark, colors } = useTheme();
  const map = useRef(null);
  // The map also reports where it first settled, which is nobody's choice.
  const touched = useRef(false);
  useEffect(() => {
    if (focus) map.current.animateToRegion(regionOf(focus));
  }, [focus]);

  return (
    <MapView
      ref={map}
      style={covering}
      initialRegion={regionOf(focus)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      showsUserLocation={Boolean(fix)}
      showsMyLocationButton={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onTouchStart={() => (touched.current = true)}
      onRegionChangeComplete={({ latitude, longitude }) =>
        touched.current && onMove?.({ lat: latitude, lng: longitude })
      }
    >
      {home && (
        <Marker
          coordinate={coordinateOf(home)}
          title="Home area"
          pinColor={colors.success}
        />
      )}
      {area?.metres > 0 && (
        <Circle
          center={coordinateOf(area)}
          radius={area.metres}
          strokeColor={colors.primary}
          fillColor={colors.glow}
        />
      )}
      {area && !area.metres && (
        <Marker coordinate={coordinateOf(area)} pinColor={colors.fill} />
      )}
    </MapView>
  );
}
