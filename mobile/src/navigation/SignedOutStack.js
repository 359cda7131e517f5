import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { frameScreen } from './ScreenFrame';
import { laterScreens } from './later';

const Stack = createNativeStackNavigator();

const SCREENS = laterScreens(Stack, {
  Welcome: { title: 'Welcome' },
  PhoneSignIn: { title: 'Sign in' },
  GivenCode: { title: 'I have a code' },
  // Under the same name, it would stay open across a sign-out.
  VisitorGuide: { title: 'Help' },
  PasswordReset: { title: 'Reset password' },
});

export const SignedOutStack = () => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={frameScreen}
  >
    {SCREENS}
  </Stack.Navigator>
);
