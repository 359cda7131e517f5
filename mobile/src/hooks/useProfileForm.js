import { PROFILE_FIELDS } from '@nearlend/rules/fields';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { accountCalls } from '../api/accounts';
import { selectHome } from '../store/browsing';
import { selectUser } from '../store/session';
import { useCheckedForm } from './useCheckedForm';
import { useScreenPhotos } from './usePhotoList';

/** Holds only what the member changes. The rest is shown as the server has it, and is not sent. */
export function useProfileForm() {
  accountCalls.useMeQuery();
  const user = useSelector(selectUser);
  const savedHome = useSelector(selectHome);
  const [saveProfile] = accountCalls.useSaveProfileMutation();

  const { displayName } = user;
  const form = useCheckedForm(
    { displayName: PROFILE_FIELDS.displayName },
    { displayName },
  );
  const { isDirty: renamed, reset } = form;
  useEffect(() => {
    if (!renamed) reset({ displayName });
  }, [displayName, renamed, reset]);

  const list = useScreenPhotos({ purpose: PhotoPurpose.PROFILE, max: 1 });
  const [newPhoto] = list.photos;
  const [photoRemoved, setPhotoRemoved] = useState(false);
  const [newHome, setHome] = useState(null);

  const save = (onSaved) =>
    form.submit(async (name) => {
      const [photoUrl = null] = await list.urls();
      await saveProfile({
        ...(renamed && name),
        ...((photoUrl || photoRemoved) && { photoUrl }),
        ...(newHome && { homeLat: newHome.lat, homeLng: newHome.lng }),
      }).unwrap();
      onSaved?.();
    });

  return {
    form,
    list,
    photo:
      newPhoto ??
      (user.photoUrl && !photoRemoved ? { url: user.photoUrl } : null),
    removePhoto() {
      if (newPhoto) list.remove(newPhoto.key);
      setPhotoRemoved(Boolean(user.photoUrl));
    },
    home: newHome ?? savedHome,
    setHome,
    save,
    hasChanges: Boolean(renamed || newPhoto || photoRemoved || newHome),
  };
}
