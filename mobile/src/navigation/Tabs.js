import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectUnreadCount } from '../api/chats';
import { SideTabsWidth, useRoom } from '../hooks/useRoom';
import { FeedScreen } from '../screens/FeedScreen';
import { TAB_BAR } from '../theme';
import { FloatingTabBar } from './FloatingTabBar';
import { frameScreen } from './ScreenFrame';
import { answersDue } from './answers-due';
import { laterScreen, useLaterPartsAfterFeed } from './later';

const Tab = createBottomTabNavigator();

const MyItemsScreen = laterScreen('MyItems');
const BookingsScreen = laterScreen('Bookings');
const InboxScreen = laterScreen('Inbox');
const ProfileScreen = laterScreen('Profile');

export function Tabs() {
  const unread = useSelector(selectUnreadCount);
  const due = useSyncExternalStore(answersDue.subscribe, answersDue.get);
  useLaterPartsAfterFeed();
  const { isWide } = useRoom();
  return (
    <SideTabsWidth.Provider value={isWide ? TAB_BAR.sideWidth : 0}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
        }}
        screenLayout={frameScreen}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tab.Screen
          name="Feed"
          component={FeedScreen}
          options={{
            title: 'Feed',
            icon: 'compass-outline',
            activeIcon: 'compass',
          }}
        />
        <Tab.Screen
          name="MyItems"
          component={MyItemsScreen}
          options={{
            title: 'My items',
            icon: 'cube-outline',
            activeIcon: 'cube',
          }}
        />
        <Tab.Screen
          name="Bookings"
          component={BookingsScreen}
          options={{
            title: 'Bookings',
            icon: 'calendar-outline',
            activeIcon: 'calendar',
            count: due?.count,
            counted: 'to answer',
            opensWith: due && { side: due.side },
          }}
        />
        <Tab.Screen
          name="Inbox"
          component={InboxScreen}
          options={{
            title: 'Inbox',
            icon: 'chatbubbles-outline',
            activeIcon: 'chatbubbles',
            count: unread,
            counted: 'unread',
          }}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={{
            title: 'Profile',
            icon: 'person-outline',
            activeIcon: 'person',
          }}
        />
      </Tab.Navigator>
    </SideTabsWidth.Provider>
  );
}
