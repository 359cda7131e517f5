import { SERVER_URL } from '../api/server-address';
import { getInitialURL } from '../services/session/pending-link';

export const linking = {
  prefixes: ['nearlend://', SERVER_URL],
  getInitialURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: '',
          MyItems: 'my-items',
          Bookings: 'bookings',
          Inbox: 'inbox',
          Profile: 'profile',
        },
      },
      Search: 'search',
      ResultsMap: 'map',
      Saved: 'saved',
      Member: 'members/:id',
      UploadItem: 'upload',
      ListSeveral: 'list-several',
      Away: 'away',
      Earnings: 'earnings',
      ItemDetail: 'items/:id',
      EditItem: 'items/:id/edit',
      RequestForm: 'items/:id/request',
      BookingDetail: 'bookings/:id',
      Chat: 'bookings/:id/chat',
      ClaimForm: 'bookings/:id/claim',
      ReviewForm: 'bookings/:id/review',
      ClaimStatus: 'claims/:id',
      Notices: 'notices',
      EditProfile: 'profile/edit',
      Account: 'account',
      Blocks: 'account/blocked',
      Guide: 'help',
      AdminConsole: 'admin',
    },
  },
};
