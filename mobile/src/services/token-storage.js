import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

// The keychain is slow, and every call needs the token.
let known;

export async function readTokens() {
  if (known === undefined) {
    const stored = JSON.parse(await SecureStore.getItemAsync(KEY));
    if (known === undefined) known = stored;
  }
  return known;
}

export function writeTokens({ sessionToken, refreshToken }) {
  known = { sessionToken, refreshToken };
  return SecureStore.setItemAsync(KEY, JSON.stringify(known));
}

export function clearTokens() {
  known = null;
  return SecureStore.deleteItemAsync(KEY);
}
