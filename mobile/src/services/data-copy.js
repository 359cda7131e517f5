import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const copyFile = () => new File(Paths.cache, 'nearlend-data.json');

/** Through the share sheet, from which a file can be saved or sent. */
export async function saveCopy(text) {
  const file = copyFile();
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}

/** Not straight after sharing, when another app may still be reading it. */
export function forgetCopy() {
  const file = copyFile();
  if (file.exists) file.delete();
}
