import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { useLatest } from '../../hooks/useLatest';
import { covering, stylesHook } from '../../theme';
import { Scroll } from '../layout/Scroll';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PinMarker } from './PinMarker';

const STREET_DEGREES = 0.015;
const TOWN_DEGREES = 0.4;
const KM_PER_DEGREE = 111.2;
const LOAD_WAIT_MS = 8000;

// A standalone Android app crashes on a map without a Google key. Expo Go has its own.
const hasMap = () =>
  Platform.OS !== 'android' ||
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
  Constants.expoConfig.extra.hasAndroidMapsKey;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function regionOf(focus) {
  if (!focus)
    return {
      latitude: 25,
      longitude: 0,
      latitudeDelta: 100,
      longitudeDelta: 100,
    };
  const usual = focus.wide ? TOWN_DEGREES : STREET_DEGREES;
  const degrees = focus.km ? (2 * focus.km) / KM_PER_DEGREE : usual;
  return {
    ...coordinateOf(focus),
    latitudeDelta: degrees,
    longitudeDelta: focus.km
      ? degrees / Math.cos((focus.lat * Math.PI) / 180)
      : degrees,
  };
}

const wrapped = (longitude) => ((longitude + 540) % 360) - 180;

const boundsOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  south: Math.max(-90, latitude - latitudeDelta / 2),
  west: wrapped(longitude - longitudeDelta / 2),
  north: Math.min(90, latitude + latitudeDelta / 2),
  east: wrapped(longitude + longitudeDelta / 2),
});

/** A drag shifts the map and keeps its scale. A pinch shifts it too, but by accident. */
function isPan(before, after) {
  const width = before.longitudeDelta;
  const shift = Math.hypot(
    after.latitude - before.latitude,
    after.longitude - before.longitude,
  );
  return (
    Math.abs(after.longitudeDelta - width) < width / 20 && shift > width / 100
  );
}

/** Google's map has no event for failure: with a refused key or no tiles it stays black, and never says that it has loaded. */
function useBlankWatch(onBlank) {
  const [state, setState] = useState(
    Platform.OS === 'android' ? 'loading' : 'loaded',
  );
  // Nor does it say so while it is being moved.
  const [touches, setTouches] = useState(0);
  const latest = useLatest(onBlank);
  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => {
      setState('blank');
      latest.current?.();
    }, LOAD_WAIT_MS);
    return () => clearTimeout(timer);
  }, [latest, state, touches]);
  return {
    blank: state === 'blank',
    onLoaded: () => setState('loaded'),
    waitLonger: () => setTouches(touches + 1),
  };
}

const NoMap = (props) => (
  <View style={useStyles().noMap}>
    <Scroll padding={0}>
      <EmptyState icon="map-outline" {...props} />
    </Scroll>
  </View>
);

function NativeMap({
  focus,
  onMove,
  onView,
  pins,
  onPin,
  onBlank,
  area,
  home,
  fix,
  withoutMap,
}) {
  const { dark, colors } = useTheme();
  const { blank, onLoaded, waitLonger } = useBlankWatch(onBlank);
  const map = useRef(null);
  const settled = useRef(regionOf(focus));
  // The map also reports where it goes by itself, which is nobody's choice.
  const touched = useRef(false);
  useEffect(() => {
    touched.current = false;
    if (focus) map.current.animateToRegion(regionOf(focus));
  }, [focus]);

  const report = ({ latitude, longitude }, panned) =>
    touched.current && onMove?.({ lat: latitude, lng: longitude }, { panned });

  return (
    <>
      <MapView
        ref={map}
        style={covering}
        initialRegion={regionOf(focus)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        showsUserLocation={Boolean(fix)}
        showsMyLocationButton={false}
        rotateEnabled={false}
        pitchEnabled={false}
        // Until now it has ignored any change of focus.
        onMapReady={() =>
          focus &&
          !touched.current &&
          map.current.animateToRegion(regionOf(focus))
        }
        onMapLoaded={onLoaded}
        onTouchStart={() => {
          touched.current = true;
          waitLonger();
        }}
        onRegionChange={(region) => report(region, false)}
        onRegionChangeComplete={(region) => {
          report(region, isPan(settled.current, region));
          settled.current = region;
          onView?.(boundsOf(region), { byHand: touched.current });
        }}
        moveOnMarkerPress={!onPin}
        // On iOS a tap on a marker reaches the map too.
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' && onPin?.(null)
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
        {pins?.map((pin) => (
          <PinMarker
            key={`${pin.lat} ${pin.lng} ${pin.text} ${pin.fill}`}
            pin={pin}
            onPress={onPin}
          />
        ))}
      </MapView>
      {blank && (
        <NoMap title="The map did not load" body={withoutMap.body}>
          {withoutMap.children}
          {/* Offline, it may have some tiles and still never finish. */}
          <Button label="Show the map anyway" kind="link" onPress={onLoaded} />
        </NoMap>
      )}
    </>
  );
}

/**
 * Moves to `focus` whenever that changes, showing a whole town if it is `wide`, or its `km` around.
 * `onView(bounds, { byHand })` tells what it has come to rest on. Each of `pins` is a point with its `text`, its
 * `name` and its `fill`, `ink` and `edge` colours. `onPin` gets the one that is tapped, or null for the map.
 * `onMove(centre, { panned })` tells a drag from a zoom. `area` is `{ lat, lng, metres }`,
 * where no metres means an exact spot. `withoutMap` is the body and actions shown in its place.
 */
export const PlaceMap = (props) =>
  hasMap() ? (
    <NativeMap {...props} />
  ) : (
    <NoMap title="No map in this build" {...props.withoutMap} />
  );

const useStyles = stylesHook((colors) => ({
  // In front of the picker's pin too.
  noMap: { ...covering, zIndex: 1, backgroundColor: colors.background },
}));
