import { Linking } from 'react-native';

/* A link that arrives while nobody is signed in waits here until somebody is. */

let pending = Linking.getInitialURL();
Linking.addEventListener('url', ({ url }) => (pending = url));

export function forgetLink() {
  pending = null;
}

export const getInitialURL = async () => pending;
