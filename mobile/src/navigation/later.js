import { useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { accountCalls } from '../api/accounts';
import { Screen } from '../components/layout/Screen';
import { Loaded } from '../components/ui/Loaded';
import { LoadedPart } from '../components/ui/lazily';
import { codeLoader } from '../services/connection/code-loader';
import {
  installOfflineShell,
  reloadApp,
} from '../services/connection/offline-shell';
import { selectInstallation } from '../store/device';
import { selectFeedIsAwaited } from '../store/saved-feed';

const WAITING_HEIGHT = 300;
// Time for the cards to be painted.
const AFTER_FEED_MS = 150;

export const laterParts = codeLoader(() => import('./later-parts'));

laterParts.subscribe(() => {
  const { code, outdated } = laterParts.get();
  if (code) installOfflineShell();
  // Every form is among these parts, so nothing has been typed yet.
  if (outdated) reloadApp();
});

/** Loads the later parts as soon as the feed has drawn, so that they are there if the line goes. */
export function useLaterPartsAfterFeed() {
  const awaited = useSelector(selectFeedIsAwaited);
  useEffect(() => {
    if (awaited) return undefined;
    const timer = setTimeout(laterParts.load, AFTER_FEED_MS);
    return () => clearTimeout(timer);
  }, [awaited]);
}

export function LaterServices() {
  const { code } = useSyncExternalStore(laterParts.subscribe, laterParts.get);
  const installation = useSelector(selectInstallation);
  return code && installation && <code.SignedInServices />;
}

function AwaitingInstallation() {
  const query = accountCalls.useInstallationQuery();
  return (
    <Screen>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function LaterScreen({ name, props }) {
  // Of a member's screens, only the feed can do without the currency.
  const lacksCurrency = useSelector(
    (state) => Boolean(state.session.user) && !selectInstallation(state),
  );
  if (lacksCurrency) return <AwaitingInstallation />;
  return (
    <LoadedPart
      loader={laterParts}
      height={WAITING_HEIGHT}
      {...{ name, props }}
    />
  );
}

/** The screen that `later-parts.js` exports for the route of this name. */
export const laterScreen = (route) => (props) => (
  <LaterScreen name={`${route}Screen`} props={props} />
);

/** A navigator's screens, from the options of each by its name. */
export const laterScreens = ({ Screen: Route }, optionsByName) =>
  Object.entries(optionsByName).map(([name, options]) => (
    <Route
      key={name}
      name={name}
      component={laterScreen(name)}
      options={options}
    />
  ));
