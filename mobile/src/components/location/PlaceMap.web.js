import { lazily } from '../ui/lazily';

export const MAP_AVAILABLE = true;

// react-native-maps has no web version.
export const PlaceMap = lazily(() => import('./LeafletMap.web'), {
  height: 200,
});
