export function onNetworkEvent(listener) {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
}

export function onNetworkChange(listener) {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
