import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { PhoneSignInScreen } from '../screens/PhoneSignInScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { frameScreen } from './ScreenFrame';

const Stack = createNativeStackNavigator();

export const SignedOutStack = () => (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={frameScreen}
  >
    <Stack.Screen
      name="Welcome"
      component={WelcomeScreen}
      options={{ title: 'Welcome' }}
    />
    <Stack.Screen
      name="PhoneSignIn"
      component={PhoneSignInScreen}
      options={{ title: 'Sign in' }}
    />
    <Stack.Screen
      name="PasswordReset"
      component={PasswordResetScreen}
      options={{ title: 'Reset password' }}
    />
  </Stack.Navigator>
);
