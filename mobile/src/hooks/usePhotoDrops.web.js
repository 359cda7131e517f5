import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { filesOfList } from '../services/photos/browser-files';
import { useLatest } from './useLatest';

export function usePhotoDrops(onFiles) {
  const [dragging, setDragging] = useState(false);
  const latest = useLatest(onFiles);

  useFocusEffect(
    useCallback(() => {
      const take = (event, { files }) => {
        setDragging(false);
        if (files.length === 0) return;
        event.preventDefault();
        latest.current(filesOfList(files));
      };
      const stop = new AbortController();
      const listen = (name, listener) =>
        document.addEventListener(name, listener, { signal: stop.signal });

      listen('dragover', (event) => {
        if (!event.dataTransfer.types.includes('Files')) return;
        event.preventDefault();
        setDragging(true);
      });
      listen(
        'dragleave',
        (event) => !event.relatedTarget && setDragging(false),
      );
      listen('drop', (event) => take(event, event.dataTransfer));
      // Text copied from a document often comes with a picture of itself.
      listen(
        'paste',
        (event) =>
          !event.clipboardData.types.includes('text/rtf') &&
          take(event, event.clipboardData),
      );
      return () => stop.abort();
    }, [latest]),
  );
  return dragging;
}
