export function onNetworkEvent(listener) {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
}
