// Browsers offer service workers and caches only on HTTPS and localhost.

export function installOfflineShell() {
  // Without it the app still works online.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

export const forgetCachedPhotos = async () => window.caches?.delete('photos');
