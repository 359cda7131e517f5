// Browsers have no keychain. Reading afresh each time lets tabs share a refresh.
const KEY = 'tokens';

export const readTokens = async () => JSON.parse(localStorage.getItem(KEY));

export const writeTokens = async ({ sessionToken, refreshToken }) =>
  localStorage.setItem(KEY, JSON.stringify({ sessionToken, refreshToken }));

export const clearTokens = async () => localStorage.removeItem(KEY);

/** Hears of a sign-out in another tab. Gives a function that stops listening. */
export function onTokensCleared(listener) {
  const onChange = ({ key, oldValue, newValue }) =>
    key === KEY && !newValue && listener(JSON.parse(oldValue));
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
