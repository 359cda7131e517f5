import Constants from 'expo-constants';

const { hostUri, extra } = Constants.expoConfig;

// `hostUri` names the computer that runs Expo's dev server, and exists only in development.
export const SERVER_URL =
  extra.serverUrl?.replace(/\/$/, '') ??
  `http://${hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${extra.devServerPort}`;
