import { Where } from '../../store/browsing';

export const PLACES = {
  [Where.DEVICE]: { label: 'My location', icon: 'navigate' },
  [Where.HOME]: { label: 'Home area', icon: 'home' },
  [Where.SPOT]: { label: 'Chosen spot', icon: 'location' },
  [Where.LAST]: { label: 'Last place', icon: 'time' },
};
