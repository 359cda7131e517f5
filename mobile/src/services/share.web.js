export async function shareLink({ title, url }) {
  if (navigator.share) {
    // Closing the share sheet rejects too.
    await navigator.share({ title, url }).catch(() => {});
    return false;
  }
  await navigator.clipboard.writeText(url);
  return true;
}
