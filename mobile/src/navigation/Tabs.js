import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { chatCalls } from '../api/chats';
import { BookingsScreen } from '../screens/BookingsScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { MyItemsScreen } from '../screens/MyItemsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { frameScreen } from './ScreenFrame';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const unreadMessages =
    chatCalls.useChatsInfiniteQuery().data?.pages[0].unreadTotal ?? 0;
  const unread =
    unreadMessages +
    (chatCalls.useNoticesInfiniteQuery().data?.pages[0].unseen ?? 0);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={{ title: 'Feed', icon: 'compass' }}
      />
      <Tab.Screen
        name="MyItems"
        component={MyItemsScreen}
        options={{ title: 'My items', icon: 'cube' }}
      />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={{ title: 'Bookings', icon: 'calendar' }}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ title: 'Inbox', icon: 'chatbubbles', unread }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: 'Profile', icon: 'person' }}
      />
    </Tab.Navigator>
  );
}
