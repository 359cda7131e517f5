/* Stand-ins for the native modules that hold state or draw. They show our side of each call, not the device's. */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: {
    executionEnvironment: 'standalone',
    expoConfig: {
      ...require('../../app.config'),
      hostUri: 'computer.test:8081',
    },
  },
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-location', () => require('./expo-location'));

jest.mock('expo-image-picker', () => require('./photo-modules').imagePicker);
jest.mock(
  'expo-image-manipulator',
  () => require('./photo-modules').imageManipulator,
);
jest.mock('expo-file-system', () => require('./photo-modules').fileSystem);
jest.mock('expo-image', () => require('./photo-modules').image());

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('MapView', { testID: 'map', ...this.props });
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Circle: 'Circle',
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {},
}));

jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

jest.mock('socket.io-client', () => {
  const socket = Object.assign(new (require('node:events'))(), {
    connect() {
      setTimeout(() => socket.emit('connect'));
      return socket;
    },
    disconnect: () => socket,
  }).setMaxListeners(0);
  return { io: () => socket };
});

// A phone's FormData, which takes a file as `{ uri, name, type }`.
global.FormData = require('react-native/Libraries/Network/FormData').default;

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
