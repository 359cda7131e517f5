import { lazily } from '../ui/lazily';

// react-native-maps has no web version.
export const PlaceMap = lazily(() => import('./LeafletMap.web'), {
  height: 200,
});
