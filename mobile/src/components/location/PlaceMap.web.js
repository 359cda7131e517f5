import { lazy, Suspense } from 'react';
import { Waiting } from '../ui/Loaded';

// react-native-maps has no web version. Leaflet loads when a map is first shown.
const LeafletMap = lazy(() => import('./LeafletMap.web'));

export const MAP_AVAILABLE = true;

export const PlaceMap = (props) => (
  <Suspense fallback={<Waiting />}>
    <LeafletMap {...props} />
  </Suspense>
);
