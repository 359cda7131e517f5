import { pickRecovered } from '../../store/photos';
import { selectUser } from '../../store/session';
import { navigator } from '../navigator';
import { openPicker, takeInterruptedPick } from './open-picker';

export const PhotoSource = Object.freeze({
  GALLERY: 'gallery',
  CAMERA: 'camera',
});

const REFUSED = {
  [PhotoSource.CAMERA]:
    'Nearlend may not use the camera. Allow it in Settings, or choose from your gallery.',
  [PhotoSource.GALLERY]:
    'Nearlend may not open your photos. Allow it in Settings, or use the camera.',
};
const FAILED = 'That could not be opened as a photo. Try another.';

/**
 * Gives `{ files }`, which is empty if the member backed out, or `{ problem }`.
 * `destination` is `{ ownerId, purpose, screen, id }`: whose they are, and for which form.
 */
export async function pickPhotos(source, { room, destination }) {
  const camera = source === PhotoSource.CAMERA;
  try {
    return { files: await openPicker({ camera, room, destination }) };
  } catch (error) {
    return {
      problem: /permission/i.test(`${error.code} ${error.message}`)
        ? REFUSED[source]
        : FAILED,
    };
  }
}

/** If the system ended the app behind the picker, opens the form that asked, which then takes the photos. */
export const recoverInterruptedPick = () => async (dispatch, getState) => {
  const pick = await takeInterruptedPick().catch(() => null);
  const isTheirs = () =>
    pick.destination.ownerId === selectUser(getState())?.id;
  if (!pick || !isTheirs()) return;
  dispatch(pickRecovered(pick));

  const { screen, id } = pick.destination;
  // Profile setup is no screen of the navigator, and shows by itself.
  if (!screen) return;
  if (!navigator.isReady())
    await new Promise((resolve) => navigator.addListener('ready', resolve));
  if (isTheirs()) navigator.navigate(screen, id ? { id } : undefined);
};
