// Browsers offer service workers and caches only on HTTPS and localhost.

export function installOfflineShell() {
  // Without it the app still works online.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

export const forgetCachedPhotos = async () => window.caches?.delete('photos');

const scriptsOf = (page) =>
  [...page.querySelectorAll('body > script[src^="/_expo/"]')]
    .map((script) => script.getAttribute('src'))
    .join();

/** Whether a reload would bring another release, from the service worker or else from the server. */
export async function isOutdated() {
  const html = await fetch('/index.html')
    .then((answer) => answer.text())
    .catch(() => '');
  const latest = scriptsOf(new DOMParser().parseFromString(html, 'text/html'));
  return Boolean(latest) && latest !== scriptsOf(document);
}

export const reloadApp = () => window.location.reload();
