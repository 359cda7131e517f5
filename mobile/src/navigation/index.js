import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { accountCalls } from '../api/accounts';
import { Screen } from '../components/layout/Screen';
import { Loaded } from '../components/ui/Loaded';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { navigator } from '../services/navigator';
import { endLaunch } from '../services/session/pending-link';
import { selectInstallation } from '../store/device';
import { selectUser } from '../store/session';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { TapShield } from './TapShield';
import { useSignOutDuties } from './hooks/useSignOutDuties';
import { useSignedInServices } from './hooks/useSignedInServices';
import { linking } from './links';

const documentTitle = {
  formatter: (options) =>
    options?.title ? `${options.title} · Nearlend` : 'Nearlend',
};

const Container = (props) => (
  <NavigationContainer
    theme={useTheme().navigation}
    documentTitle={documentTitle}
    {...props}
  />
);

// Links are read only from here on, so one that was opened before sign-in still leads to its screen.
function SignedIn({ user }) {
  useSignedInServices();
  if (!user.displayName) return <ProfileSetupScreen />;
  return (
    <Container ref={navigator} linking={linking}>
      <SignedInStack />
    </Container>
  );
}

function Screens() {
  const user = useSelector(selectUser);
  const installation = useSelector(selectInstallation);
  const query = accountCalls.useInstallationQuery();

  if (!user)
    return (
      <Container>
        <SignedOutStack />
      </Container>
    );
  // No price can be shown until the currency is known.
  if (!installation)
    return (
      <Screen>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  return <SignedIn key={user.id} user={user} />;
}

export function Navigation() {
  useSignOutDuties();
  useEffect(() => endLaunch, []);
  return (
    <>
      <Screens />
      <TapShield />
    </>
  );
}
