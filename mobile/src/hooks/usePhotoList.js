import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pickPhotos } from '../services/photos/pick-photos';
import {
  addPhotos,
  awaitPhotos,
  discardPhotos,
  photosProblem,
  sendPhoto,
} from '../services/photos/uploads';
import { photoByKey } from '../store/photos';
import { useLatest } from './useLatest';

/** An ordered list of photos that upload in the background. With `max` 1, a new photo replaces the old. */
export function usePhotoList({ keys, onChange, purpose, max }) {
  const dispatch = useDispatch();
  const stored = useSelector((state) => state.photos);
  const [notice, setNotice] = useState(null);
  const latest = useLatest({ keys, onChange });

  function setKeys(next) {
    dispatch(
      discardPhotos(latest.current.keys.filter((key) => !next.includes(key))),
    );
    latest.current.keys = next;
    latest.current.onChange(next);
  }

  const keptOnAdding = () => (max === 1 ? [] : latest.current.keys);

  function add(files) {
    if (files.length === 0) return;
    const room = max - keptOnAdding().length;
    const leftOut = files.length - room;
    setNotice(
      leftOut > 0
        ? `You can have ${max} photos, so ${leftOut} ${leftOut === 1 ? 'was' : 'were'} left out.`
        : null,
    );
    setKeys([
      ...keptOnAdding(),
      ...dispatch(addPhotos(files.slice(0, room), purpose)),
    ]);
  }

  return {
    photos: keys.map((key) => photoByKey(stored, key)),
    max,
    notice,
    add,
    async pick(source) {
      const { files, problem } = await pickPhotos(
        source,
        max - keptOnAdding().length,
      );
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
    retry: (key) => dispatch(sendPhoto(key)),
    /** Waits for the uploads, and rejects if one has failed. */
    async urls() {
      const photos = await dispatch(awaitPhotos(() => latest.current.keys));
      if (photosProblem(photos)) throw { message: photosProblem(photos) };
      return photos.map(({ url }) => url);
    },
  };
}

/** The same for a screen with no draft: its photos go when it does. */
export function useScreenPhotos({ initialKeys = [], ...options }) {
  const dispatch = useDispatch();
  const [keys, onChange] = useState(initialKeys);
  const latest = useLatest(keys);
  useEffect(
    () => () => void dispatch(discardPhotos(latest.current)),
    [dispatch, latest],
  );
  return usePhotoList({ keys, onChange, ...options });
}
