/* In a browser the waiting link is the address itself, which the signed-out screens leave alone. */

// A page cannot delete its history. So a member's entries are noted when they leave, and blanked if anyone returns to one.
const KEY = 'history-of-others';

const blankAddress = () => window.history.replaceState(null, '', '/');

export function forgetLink() {
  const entries = window.navigation?.entries() ?? [];
  sessionStorage.setItem(KEY, JSON.stringify(entries.map(({ id }) => id)));
  blankAddress();
}

function blankIfOfOthers() {
  const ofOthers = JSON.parse(sessionStorage.getItem(KEY));
  if (ofOthers?.includes(window.navigation?.currentEntry.id)) blankAddress();
}

blankIfOfOthers();
window.addEventListener('popstate', blankIfOfOthers);
// A page that the browser kept frozen for Back still shows whoever was signed in then.
window.addEventListener(
  'pageshow',
  ({ persisted }) => persisted && window.location.reload(),
);

export const getInitialURL = () => window.location.href;

export function endLaunch() {}
