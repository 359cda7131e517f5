import { Directory, File, Paths } from 'expo-file-system';

/* Picked and compressed files are temporary, so a draft keeps its own copies. */

function folder() {
  const directory = new Directory(Paths.document, 'picked-photos');
  directory.create({ idempotent: true });
  return directory;
}

// Found by name, never by a stored path: iOS moves an app's folder at each update.
const find = (name) =>
  folder()
    .list()
    .find((file) => file.name.startsWith(`${name}.`));

export async function keepFile(name, { uri }) {
  const source = new File(uri);
  await source.copy(
    new File(folder(), `${name}${source.extension || '.jpg'}`),
    { overwrite: true },
  );
}

export async function openFile(name) {
  const file = find(name);
  return file && { uri: file.uri };
}

export async function removeFile(name) {
  find(name)?.delete();
}

export function formPartOf({ uri }) {
  const isPng = uri.endsWith('.png');
  return {
    uri,
    name: isPng ? 'photo.png' : 'photo.jpg',
    type: isPng ? 'image/png' : 'image/jpeg',
  };
}
