import { Platform } from 'react-native';
import { activeRental, SESSION, USER } from './support/fake-server';
import { phone } from './support/photo-modules';
import { launch, newPhone } from './support/relaunch';

jest.useFakeTimers();
beforeEach(newPhone);

const GALLERY = /from the gallery/;
const CAMERA = /with the camera/;
const SHOT = { name: 'shot.jpg', width: 3000, height: 4000 };
const HUGE = { name: 'huge.jpg', width: 8160, height: 6120 };
const UNAVAILABLE = { code: 'photos_unavailable', message: 'Not right now.' };
const RENTAL_ROUTES = {
  'GET /chats/rental': { unreadCount: 0 },
  'GET /bookings/rental': activeRental('rental'),
};

const uploadsOf = (app) =>
  app.callsTo('POST /media').map(({ data }) => {
    const [purpose, file] = data.getParts();
    return {
      purpose: purpose.string,
      type: file.type,
      ...phone.files.get(file.uri),
    };
  });
const keptFiles = () =>
  [...phone.files]
    .filter(([uri]) => uri.includes('/documents/'))
    .map(([, content]) => content);

async function pickForListing(choice, routes) {
  const app = await launch(routes);
  await app.openUpload();
  phone.choice = choice;
  await app.press(GALLERY);
  return app;
}

describe('the gallery and the camera', () => {
  test('give photos of every kind, which go up in order as files of at most 1600 px', async () => {
    const app = await pickForListing([
      { name: 'IMG_1.HEIC', width: 3000, height: 4000 },
      { name: 'small.png', width: 300, height: 200 },
      { name: 'moving.gif', width: 2000, height: 1000, animated: true },
    ]);
    phone.choice = [{ ...SHOT, height: 1500 }];
    await app.press(CAMERA);
    expect(uploadsOf(app)).toEqual([
      { purpose: 'item', type: 'image/jpeg', width: 1200, height: 1600 },
      { purpose: 'item', type: 'image/png', width: 300, height: 200 },
      { purpose: 'item', type: 'image/png', width: 1600, height: 800 },
      { purpose: 'item', type: 'image/jpeg', width: 1600, height: 800 },
    ]);
    expect(app.callsTo('POST /media')[0].headers['Content-Type']).toBe(
      'multipart/form-data',
    );

    phone.choice = null;
    await app.press(GALLERY);
    expect(phone.pickersOpened.at(-1)).toMatchObject({ selectionLimit: 4 });
    app.sees('4 of 8');

    phone.cameraAllowed = false;
    await app.press(CAMERA);
    app.sees(/may not use the camera. Allow it in Settings/);
  });

  test('a file that is no photo is left out, and a damaged one spoils only itself', async () => {
    const app = await pickForListing([
      { name: 'manual.pdf' },
      SHOT,
      { ...SHOT, damaged: true },
    ]);
    app.sees('1 file is not a photo, and was left out.');
    app.sees(/^Photo 2: This photo is damaged/);
    expect(uploadsOf(app)).toHaveLength(1);
  });

  test('eight 50-megapixel photos never take a quarter of the memory of one', async () => {
    const app = await pickForListing(Array(8).fill(HUGE));
    expect(uploadsOf(app)).toMatchObject(
      Array(8).fill({ width: 1600, height: 1200 }),
    );
    expect(phone.mostPixelsHeld).toBeLessThan((HUGE.width * HUGE.height) / 4);
    expect(phone.pixelsHeld).toBe(0);
  });
});

describe('when the system ends the app behind the camera', () => {
  // Only Android keeps the photo.
  const recovered = (upload) => (Platform.OS === 'android' ? [upload] : []);

  async function shootAndBeEnded(app) {
    Object.assign(phone, { choice: [SHOT], endsAppWhilePicking: true });
    await app.press(CAMERA);
  }

  const visit = (app, ...screen) =>
    app.settle(() =>
      require('../src/services/navigator').navigator.navigate(...screen),
    );

  test.each([
    ['profile', 'EditProfile', undefined, 'Remove the photo'],
    ['chat', 'Chat', { id: 'rental' }, 'Remove photo 1'],
    ['claim', 'ClaimForm', { id: 'rental' }, 'Remove photo 1'],
  ])(
    'a %s photo goes back to %s, and never into a listing',
    async (purpose, screen, params, control) => {
      let app = await launch(RENTAL_ROUTES);
      await visit(app, screen, params);
      await shootAndBeEnded(app);

      app = await launch(RENTAL_ROUTES);
      expect(app.has(control)).toBe(Platform.OS === 'android');
      await visit(app, 'UploadItem');
      app.sees('0 of 8');
      expect(uploadsOf(app)).toMatchObject(recovered({ purpose }));
    },
  );

  test('a listing’s photo joins its draft', async () => {
    let app = await launch();
    await app.openUpload();
    await shootAndBeEnded(app);
    app = await launch();
    expect(uploadsOf(app)).toMatchObject(recovered({ purpose: 'item' }));
    expect(app.has('Photo 1, cover, uploaded')).toBe(Platform.OS === 'android');
  });

  test('a batch’s photo becomes its next row', async () => {
    let app = await launch();
    await visit(app, 'ListSeveral');
    await shootAndBeEnded(app);
    app = await launch();
    expect(app.has('Item 1: 1 photo')).toBe(Platform.OS === 'android');
  });

  test('another member never gets the photo', async () => {
    let app = await launch();
    await app.openUpload();
    await require('expo-secure-store').deleteItemAsync('tokens');
    await shootAndBeEnded(app);

    const other = { ...USER, id: 'other' };
    const ended = { code: 'not_signed_in', message: 'Sign in to continue.' };
    app = await launch({
      'POST /sessions': { ...SESSION, user: other },
      'GET /me': ({ headers }) => (headers.Authorization ? other : ended),
      'POST /media': ({ headers }) =>
        headers.Authorization ? { url: '/media/a.jpg' } : ended,
    });
    await app.openUpload();
    app.sees('0 of 8');
    expect(
      app.callsTo('POST /media').filter(({ headers }) => headers.Authorization),
    ).toEqual([]);
  });
});

describe('a draft’s kept files', () => {
  test('outlive an emptied cache and a moved app folder, and go with the draft', async () => {
    await pickForListing([SHOT], { 'POST /media': UNAVAILABLE });
    expect(keptFiles()).toEqual([{ width: 1200, height: 1600 }]);

    phone.files = new Map(
      [...phone.files]
        .filter(([uri]) => !uri.includes('/cache/'))
        .map(([uri, content]) => [
          uri.replace(phone.home, 'file:///updated'),
          content,
        ]),
    );
    phone.home = 'file:///updated';
    const app = await launch();
    expect(uploadsOf(app)).toMatchObject([{ width: 1200, height: 1600 }]);
    expect(phone.reads).toBe(1);

    await app.openDraft();
    await app.press('Discard draft');
    await app.press('Discard');
    expect(keptFiles()).toEqual([]);
  });

  test('are not needed when the phone’s storage is full', async () => {
    phone.diskIsFull = true;
    const app = await pickForListing([SHOT]);
    expect(app.has('Photo 1, cover, uploaded')).toBe(true);
  });
});

describe('automatic retries', () => {
  test('stop after a photo has ended the app twice, and Retry still works', async () => {
    await pickForListing([{ ...HUGE, endsApp: true }]);
    await launch();
    const app = await launch();
    expect(phone.reads).toBe(2);
    await app.openDraft();
    app.sees(/^Photo 1: Nearlend closed while reading this photo/);

    keptFiles()[0].endsApp = false;
    await app.press('Retry photo 1');
    expect(app.has('Photo 1, cover, uploaded')).toBe(true);
  });

  test('of an upload stop after five', async () => {
    const app = await pickForListing([SHOT], { 'POST /media': UNAVAILABLE });
    const { store } = require('../src/store');
    const { connectionChanged } = require('../src/store/connection');
    for (let flap = 0; flap < 14; flap += 1)
      await app.settle(() => store.dispatch(connectionChanged(flap % 2 === 1)));
    expect(uploadsOf(app)).toHaveLength(6);
    await app.press('Retry photo 1');
    expect(uploadsOf(app)).toHaveLength(7);
  });
});
