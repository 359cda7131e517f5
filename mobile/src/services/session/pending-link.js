import { Linking } from 'react-native';

/* A link that arrives while nobody is signed in waits here until somebody is. */

// Undefined for as long as the link that launched the app stands.
let latest;
Linking.addEventListener('url', ({ url }) => (latest = url));

export function forgetLink() {
  latest = null;
}

/** Android can close the app's window and keep its code loaded. The next launch then brings its own link. */
export function endLaunch() {
  latest = undefined;
}

export const getInitialURL = async () =>
  latest === undefined ? Linking.getInitialURL() : latest;
