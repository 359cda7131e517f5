import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { AdminConsoleScreen } from '../screens/AdminConsoleScreen';
import { BookingDetailScreen } from '../screens/BookingDetailScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { ClaimFormScreen } from '../screens/ClaimFormScreen';
import { ClaimStatusScreen } from '../screens/ClaimStatusScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { RequestFormScreen } from '../screens/RequestFormScreen';
import { ReviewFormScreen } from '../screens/ReviewFormScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { EditItemScreen, UploadItemScreen } from '../screens/UploadItemScreen';
import { frameScreen } from './ScreenFrame';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

// In a browser an ordinary screen takes the one below out of the layout, and its list loses its place.
const OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

// Forms slide up like modals but stay in the stack: a native modal would cover the app's own sheets.
const SLIDES_UP = { animation: 'slide_from_bottom', gestureEnabled: false };

export const SignedInStack = () => (
  <Stack.Navigator screenOptions={OPTIONS} screenLayout={frameScreen}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen
      name="Search"
      component={SearchScreen}
      options={{ title: 'Search' }}
    />
    <Stack.Screen
      name="ItemDetail"
      component={ItemDetailScreen}
      options={{ title: 'Item' }}
    />
    <Stack.Screen
      name="BookingDetail"
      component={BookingDetailScreen}
      options={{ title: 'Booking' }}
    />
    <Stack.Screen
      name="Chat"
      component={ChatScreen}
      options={{ title: 'Chat' }}
    />
    <Stack.Screen
      name="ClaimStatus"
      component={ClaimStatusScreen}
      options={{ title: 'Claim' }}
    />
    <Stack.Screen
      name="Notices"
      component={NoticesScreen}
      options={{ title: 'Updates' }}
    />
    <Stack.Screen
      name="EditProfile"
      component={EditProfileScreen}
      options={{ title: 'Edit profile' }}
    />
    <Stack.Screen
      name="AdminConsole"
      component={AdminConsoleScreen}
      options={{ title: 'Admin console' }}
    />
    <Stack.Group screenOptions={SLIDES_UP}>
      <Stack.Screen
        name="UploadItem"
        component={UploadItemScreen}
        options={{ title: 'Upload item' }}
      />
      <Stack.Screen
        name="EditItem"
        component={EditItemScreen}
        options={{ title: 'Edit item' }}
      />
      <Stack.Screen
        name="RequestForm"
        component={RequestFormScreen}
        options={{ title: 'Request' }}
      />
      <Stack.Screen
        name="ClaimForm"
        component={ClaimFormScreen}
        options={{ title: 'File a claim' }}
      />
      <Stack.Screen
        name="ReviewForm"
        component={ReviewFormScreen}
        options={{ title: 'Review' }}
      />
    </Stack.Group>
  </Stack.Navigator>
);
