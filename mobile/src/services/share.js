import { Share } from 'react-native';

/** Resolves to true if the link went to the clipboard, which the member then needs telling. */
export async function shareLink({ title, url }) {
  await Share.share({ message: `${title} ${url}` });
  return false;
}
