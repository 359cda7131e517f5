import { PROFILE_FIELDS } from '@nearlend/rules/fields';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { accountCalls } from '../../api/accounts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useScreenPhotos } from '../../hooks/usePhotoList';
import { PhotoSource } from '../../services/photos/pick-photos';
import { selectHome } from '../../store/browsing';
import { PhotoState } from '../../store/photos';
import { selectUser } from '../../store/session';
import { ButtonField } from '../form/ButtonField';
import { FormScreen } from '../form/FormScreen';
import { FormText } from '../form/TextField';
import { Row, Stack } from '../layout/Stack';
import { HomePicker } from '../location/HomePicker';
import { Button } from '../ui/Button';
import { Avatar } from '../ui/Photo';
import { Problem } from '../ui/Text';
import { PayoutCard } from './PayoutCard';

export function useProfileForm() {
  const user = useSelector(selectUser);
  const savedHome = useSelector(selectHome);
  const [saveProfile] = accountCalls.useSaveProfileMutation();
  const form = useCheckedForm(
    { displayName: PROFILE_FIELDS.displayName },
    { displayName: user.displayName },
  );
  const list = useScreenPhotos({
    purpose: PhotoPurpose.PROFILE,
    max: 1,
    initialKeys: user.photoUrl ? [user.photoUrl] : [],
  });
  const [home, setHome] = useState(savedHome);

  const save = (onSaved) =>
    form.submit(async (fields) => {
      const [photoUrl = null] = await list.urls();
      await saveProfile({
        ...fields,
        photoUrl,
        homeLat: home?.lat,
        homeLng: home?.lng,
      }).unwrap();
      onSaved?.();
    });
  const hasChanges =
    form.isDirty ||
    home !== savedHome ||
    (list.photos[0]?.key ?? null) !== user.photoUrl;
  return { form, list, home, setHome, save, hasChanges };
}

function PhotoChooser({ list }) {
  const [photo] = list.photos;
  const usable = photo?.state !== PhotoState.UNUSABLE;
  return (
    <Stack align="center" gap={12}>
      <Avatar
        user={{ photoUrl: usable && photo?.url }}
        uri={usable ? photo?.previewUri : undefined}
        size={110}
      />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          label="Gallery"
          name="Choose a photo from the gallery"
          icon="images-outline"
          kind="soft"
          onPress={() => void list.pick(PhotoSource.GALLERY)}
        />
        <Button
          label="Camera"
          name="Take a photo with the camera"
          icon="camera-outline"
          kind="soft"
          onPress={() => void list.pick(PhotoSource.CAMERA)}
        />
        {photo?.state === PhotoState.FAILED && (
          <Button
            label="Retry"
            kind="danger"
            writes
            onPress={() => list.retry(photo.key)}
          />
        )}
        {photo && (
          <Button
            label="Remove"
            name="Remove the photo"
            kind="link"
            onPress={() => list.remove(photo.key)}
          />
        )}
      </Row>
      <Problem centre>{list.notice ?? photo?.problem}</Problem>
    </Stack>
  );
}

/** Profile setup and Edit profile. `profile` comes from `useProfileForm`. */
export function ProfileForm({
  profile: { form, list, home, setHome },
  header,
  saveLabel,
  onSave,
  children,
}) {
  const [picking, setPicking] = useState(false);
  return (
    <FormScreen
      header={header}
      form={form}
      submit={{ label: saveLabel, onPress: onSave }}
    >
      <PhotoChooser list={list} />
      <FormText
        form={form}
        name="displayName"
        label="Display name"
        hint="Neighbours see this name."
        autoComplete="name"
        autoCapitalize="words"
      />
      <ButtonField
        label="Home area"
        optional
        icon="home"
        title={home ? 'Home area is set' : 'Choose on the map'}
        detail="Only you see it"
        onPress={() => setPicking(true)}
      />
      <PayoutCard />
      {children}

      {picking && (
        <HomePicker
          start={home}
          onPick={setHome}
          onClose={() => setPicking(false)}
        />
      )}
    </FormScreen>
  );
}
