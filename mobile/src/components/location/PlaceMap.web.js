import { NO_RENDER } from '../../api';
import { accountCalls } from '../../api/accounts';
import { lazily } from '../ui/lazily';

// react-native-maps has no web version.
const LeafletMap = lazily(() => import('./LeafletMap.web'), { height: 200 });

export function PlaceMap(props) {
  // The operator may have changed the map's tiles since the sign-in.
  accountCalls.useInstallationQuery(undefined, NO_RENDER);
  return <LeafletMap {...props} />;
}
