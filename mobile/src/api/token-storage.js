import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

// The keychain is slow, and every call needs the token.
let known;

// It can fail, as after a restore to another phone. A sign-in then lasts until the app closes.
const orNull = (keychainCall) => keychainCall.catch(() => null);

export async function readTokens() {
  if (known === undefined) {
    const stored = await orNull(SecureStore.getItemAsync(KEY).then(JSON.parse));
    if (known === undefined) known = stored;
  }
  return known;
}

export function writeTokens({ sessionToken, refreshToken }) {
  known = { sessionToken, refreshToken };
  return orNull(SecureStore.setItemAsync(KEY, JSON.stringify(known)));
}

export function clearTokens() {
  known = null;
  return orNull(SecureStore.deleteItemAsync(KEY));
}

/** On a phone, nothing but this app clears them. */
export const onTokensCleared = () => () => {};
