import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useOnline } from '../../hooks/useOnline';
import { resumeDrafts } from '../../services/listing/publish';
import { recoverInterruptedPick } from '../../services/photos/pick-photos';
import {
  discardStrayPhotos,
  resumePhotos,
} from '../../services/photos/resume-photos';

/** Goes on with what the end of the app, of a sign-in or of a connection cut short. */
export function useUnfinishedWork() {
  const dispatch = useDispatch();
  const online = useOnline();

  useEffect(() => {
    dispatch(discardStrayPhotos());
    dispatch(recoverInterruptedPick());
  }, [dispatch]);

  useEffect(() => {
    dispatch(resumePhotos());
    if (online) dispatch(resumeDrafts());
  }, [dispatch, online]);
}
