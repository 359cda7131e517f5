import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { NO_RENDER } from '../api';
import { accountCalls } from '../api/accounts';
import { navigator } from '../services/navigator';
import { endLaunch } from '../services/session/pending-link';
import { selectInstallation } from '../store/device';
import { selectUser } from '../store/session';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { TapShield } from './TapShield';
import { useSignOutDuties } from './hooks/useSignOutDuties';
import { laterScreen, LaterServices } from './later';
import { linking } from './links';

const ProfileSetupScreen = laterScreen('ProfileSetup');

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
const SignedIn = ({ user }) => (
  <>
    {user.displayName ? (
      <Container ref={navigator} linking={linking}>
        <SignedInStack />
      </Container>
    ) : (
      <ProfileSetupScreen />
    )}
    <LaterServices />
  </>
);

function Screens() {
  const user = useSelector(selectUser);
  const installation = useSelector(selectInstallation);
  // The currency never changes, so what was learnt before the sign-in holds.
  accountCalls.useInstallationQuery(undefined, {
    skip: Boolean(user && installation),
    ...NO_RENDER,
  });

  if (!user)
    return (
      <Container>
        <SignedOutStack />
      </Container>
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
