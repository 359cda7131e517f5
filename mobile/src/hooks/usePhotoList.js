import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { pickPhotos } from '../services/photos/pick-photos';
import {
  addPhotos,
  awaitPhotos,
  discardPhotos,
  photosProblem,
  sendPhoto,
} from '../services/photos/uploads';
import { photoByKey, pickTaken } from '../store/photos';
import { selectUser } from '../store/session';
import { useLatest } from './useLatest';

const leftOutNotice = ({ others, extra, max }) =>
  [
    others === 1 && '1 file is not a photo, and was left out.',
    others > 1 && `${others} files are not photos, and were left out.`,
    extra > 0 &&
      `You can have ${max} photos, so ${extra} ${extra === 1 ? 'was' : 'were'} left out.`,
  ]
    .filter(Boolean)
    .join(' ') || null;

/** Names this form for the picker, and passes on what was picked for it while the app was ended. */
function useDestination(purpose, onRecovered) {
  const dispatch = useDispatch();
  const route = useContext(NavigationRouteContext);
  const destination = {
    ownerId: useSelector((state) => selectUser(state)?.id),
    purpose,
    screen: route?.name ?? null,
    id: route?.params?.id ?? null,
  };
  const files = useSelector(
    ({ photos: { recovered } }) =>
      shallowEqual(recovered?.destination, destination) && recovered.files,
  );
  const latest = useLatest(onRecovered);
  useEffect(() => {
    if (!files) return;
    dispatch(pickTaken());
    latest.current(files);
  }, [dispatch, files, latest]);
  return destination;
}

/** An ordered list of photos that upload in the background. With `max` 1, a new photo replaces the old. */
export function usePhotoList({ keys, onChange, purpose, max }) {
  const dispatch = useDispatch();
  const stored = useSelector((state) => state.photos);
  const [notice, setNotice] = useState(null);
  const latestRef = useLatest({ keys, onChange });

  function setKeys(next) {
    dispatch(
      discardPhotos(
        latestRef.current.keys.filter((key) => !next.includes(key)),
      ),
    );
    latestRef.current.keys = next;
    latestRef.current.onChange(next);
  }

  const keptOnAdding = () => (max === 1 ? [] : latestRef.current.keys);

  function add(files) {
    if (files.length === 0) return;
    const room = max - keptOnAdding().length;
    const photos = files.filter(({ isPhoto }) => isPhoto);
    setNotice(
      leftOutNotice({
        others: files.length - photos.length,
        extra: photos.length - room,
        max,
      }),
    );
    if (photos.length === 0) return;
    setKeys([
      ...keptOnAdding(),
      ...dispatch(addPhotos(photos.slice(0, room), purpose)),
    ]);
  }
  const destination = useDestination(purpose, add);

  return {
    photos: keys.map((key) => photoByKey(stored, key)),
    max,
    notice,
    add,
    async pick(source) {
      const room = max - keptOnAdding().length;
      const { files, problem } = await pickPhotos(source, {
        room,
        destination,
      });
      if (problem) setNotice(problem);
      else add(files);
    },
    remove(key) {
      setNotice(null);
      setKeys(keys.filter((other) => other !== key));
    },
    moveTo(key, index) {
      const others = keys.filter((other) => other !== key);
      setKeys([...others.slice(0, index), key, ...others.slice(index)]);
    },
    replace(key, file) {
      if (!latestRef.current.keys.includes(key)) return;
      const [next] = dispatch(addPhotos([file], purpose));
      setKeys(
        latestRef.current.keys.map((each) => (each === key ? next : each)),
      );
    },
    /** Empties the list, and gives its keys to a caller that will discard them. */
    handOver() {
      const given = latestRef.current.keys;
      latestRef.current.keys = [];
      setKeys([]);
      setNotice(null);
      return given;
    },
    retry: (key) => dispatch(sendPhoto(key)),
    /** Waits for the uploads, and rejects if one has failed. */
    async urls() {
      const photos = await dispatch(awaitPhotos(() => latestRef.current.keys));
      const holds = (state) =>
        Boolean(
          photosProblem(
            latestRef.current.keys.map((key) => photoByKey(state.photos, key)),
          ),
        );
      if (photosProblem(photos))
        throw { message: photosProblem(photos), holds };
      return photos.map(({ url }) => url);
    },
  };
}

/** The same for a screen with no draft: its photos go when it does. */
export function useScreenPhotos(options) {
  const dispatch = useDispatch();
  const [keys, onChange] = useState([]);
  const latest = useLatest(keys);
  useEffect(
    () => () => void dispatch(discardPhotos(latest.current)),
    [dispatch, latest],
  );
  return usePhotoList({ keys, onChange, ...options });
}
