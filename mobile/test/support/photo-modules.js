/*
 * Stand-ins for the modules that a photo passes through, over one file system. Their
 * answers and errors follow each module's Kotlin and Swift sources.
 */
const { Platform } = require('react-native');

// The phone outlives the app's modules, which a test may load afresh.
const phone = (globalThis.photoPhone ??= {
  reset: () =>
    Object.assign(phone, {
      home: 'file:///app',
      /** What each file holds, by its URI: `{ width, height, damaged, animated, endsApp }`. */
      files: new Map(),
      written: 0,
      diskIsFull: false,
      cameraAllowed: true,
      /** What the member picks next: files as above, each with its `name`. Null backs out. */
      choice: null,
      pendingChoice: null,
      endsAppWhilePicking: false,
      pickersOpened: [],
      pixelsHeld: 0,
      mostPixelsHeld: 0,
      reads: 0,
    }),
});
if (!phone.files) phone.reset();

const coded = (code, message) => Object.assign(new Error(message), { code });
const extensionOf = (name) => name.match(/\.\w+$/)?.[0] ?? '';

function cacheFile(extension, content) {
  phone.written += 1;
  const uri = `${phone.home}/cache/${phone.written}${extension}`;
  phone.files.set(uri, content);
  return uri;
}

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
    this.extension = extensionOf(this.name);
  }

  async copy(target, { overwrite } = {}) {
    if (!phone.files.has(this.uri)) throw new Error('No such file');
    if (phone.files.has(target.uri) && !overwrite) throw new Error('It exists');
    if (phone.diskIsFull) throw new Error('No space left on device');
    phone.files.set(target.uri, phone.files.get(this.uri));
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  write(text) {
    phone.files.set(this.uri, { text });
  }

  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('No such file');
  }
}

class Directory extends File {
  create() {}

  list = () =>
    [...phone.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
}

const fileSystem = {
  File,
  Directory,
  Paths: {
    get cache() {
      return new Directory(phone.home, 'cache');
    },
    get document() {
      return new Directory(phone.home, 'documents');
    },
  },
};

// Android's file browser can give a file of any kind, which the picker passes on unread.
const assetOf = ({ name, ...content }) =>
  content.width
    ? {
        type: 'image',
        uri: cacheFile(extensionOf(name), content),
        fileName: name,
        width: content.width,
        height: content.height,
      }
    : { type: null, uri: 'content://documents/1', fileName: null };

const resultOf = (choice) =>
  choice
    ? { canceled: false, assets: choice.map(assetOf) }
    : { canceled: true, assets: null };

async function openPicker(source, options) {
  phone.pickersOpened.push({ source, ...options });
  if (!phone.endsAppWhilePicking) return resultOf(phone.choice);
  phone.endsAppWhilePicking = false;
  // On iOS the picker is part of the app, and ends with it.
  if (Platform.OS === 'android') phone.pendingChoice = phone.choice;
  return phone.endApp();
}

const imagePicker = {
  requestCameraPermissionsAsync: async () => ({
    granted: phone.cameraAllowed,
    status: phone.cameraAllowed ? 'granted' : 'denied',
    canAskAgain: phone.cameraAllowed,
    expires: 'never',
  }),
  launchImageLibraryAsync: (options) => openPicker('gallery', options),
  async launchCameraAsync(options) {
    if (phone.cameraAllowed) return openPicker('camera', options);
    throw Platform.OS === 'android'
      ? coded('ERR_USER_REJECTED_PERMISSIONS', 'Rejected')
      : coded('ERR_MISSING_CAMERA_PERMISSION', 'Missing');
  },
  async getPendingResultAsync() {
    const choice = phone.pendingChoice;
    phone.pendingChoice = null;
    return choice && resultOf(choice);
  },
};

function bitmap({ width, height }) {
  phone.pixelsHeld += width * height;
  phone.mostPixelsHeld = Math.max(phone.mostPixelsHeld, phone.pixelsHeld);
  return { width, height, release: () => (phone.pixelsHeld -= width * height) };
}

async function read(uri) {
  phone.reads += 1;
  const content = phone.files.get(uri);
  if (!content || content.damaged)
    throw coded('ERR_IMAGE_LOAD_FAILED', 'Not an image');
  return content.endsApp ? phone.endApp() : content;
}

async function loadAsync(
  uri,
  { maxWidth = Infinity, maxHeight = Infinity } = {},
) {
  const { width, height, animated = false } = await read(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  const size = {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
  return { ...bitmap(size), isAnimated: animated };
}

function manipulate(source) {
  if (source.isAnimated && Platform.OS === 'android')
    throw coded('ERR_ILLEGAL_ARGUMENT', 'Not a bitmap');
  let size = typeof source === 'string' ? read(source) : source;
  const context = {
    release() {},
    resize: (resized) => ((size = resized), context),
    rotate(degrees) {
      const { width, height } = size;
      if (degrees % 180 !== 0) size = { width: height, height: width };
      return context;
    },
    crop({ originX, originY, width, height }) {
      if (originX + width > size.width || originY + height > size.height)
        throw coded('ERR_IMAGE_INVALID_CROP', 'Outside the image');
      size = { width, height };
      return context;
    },
    async renderAsync() {
      const { width, height, release } = bitmap(await size);
      const saveAsync = async ({ format }) => ({
        uri: cacheFile(format === 'png' ? '.png' : '.jpg', { width, height }),
        width,
        height,
      });
      return { width, height, release, saveAsync };
    },
  };
  return context;
}

const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
};

function image() {
  const actual = jest.requireActual('expo-image');
  actual.Image.loadAsync = loadAsync;
  return actual;
}

module.exports = { phone, fileSystem, imagePicker, imageManipulator, image };
