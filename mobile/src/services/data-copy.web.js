export async function saveCopy(text) {
  const href = URL.createObjectURL(
    new Blob([text], { type: 'application/json' }),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: 'nearlend-data.json',
  }).click();
  URL.revokeObjectURL(href);
}

/** A browser's downloads are the member's own. */
export function forgetCopy() {}
