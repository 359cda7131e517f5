import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { frameScreen } from './ScreenFrame';
import { Tabs } from './Tabs';
import { laterScreens } from './later';

const Stack = createNativeStackNavigator();

// In a browser an ordinary screen takes the one below out of the layout, and its list loses its place.
const OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

// Forms slide up like modals but stay in the stack: a native modal would cover the app's own sheets.
const SLIDES_UP = { animation: 'slide_from_bottom', gestureEnabled: false };

const PAGES = laterScreens(Stack, {
  Search: { title: 'Search' },
  ItemDetail: { title: 'Item' },
  ResultsMap: { title: 'Map' },
  Saved: { title: 'Saved' },
  Member: { title: 'Member' },
  BookingDetail: { title: 'Booking' },
  Chat: { title: 'Chat' },
  ClaimStatus: { title: 'Claim' },
  Notices: { title: 'Updates' },
  EditProfile: { title: 'Edit profile' },
  Account: { title: 'Your account' },
  Blocks: { title: 'Blocked members' },
  Guide: { title: 'Help' },
  Earnings: { title: 'Earnings' },
  AdminConsole: { title: 'Admin console' },
});

const FORMS = laterScreens(Stack, {
  UploadItem: { title: 'Upload item' },
  ListSeveral: { title: 'List several' },
  Away: { title: 'Away' },
  EditItem: { title: 'Edit item' },
  RequestForm: { title: 'Request' },
  ClaimForm: { title: 'File a claim' },
  ReviewForm: { title: 'Review' },
});

export const SignedInStack = () => (
  <Stack.Navigator screenOptions={OPTIONS} screenLayout={frameScreen}>
    <Stack.Screen name="Tabs" component={Tabs} />
    {PAGES}
    <Stack.Group screenOptions={SLIDES_UP}>{FORMS}</Stack.Group>
  </Stack.Navigator>
);
