import { useState } from 'react';
import { PhotoState } from '../../store/photos';
import { stylesHook } from '../../theme';
import { ButtonField } from '../form/ButtonField';
import { FormScreen } from '../form/FormScreen';
import { FormText } from '../form/TextField';
import { HomePicker } from '../location/HomePicker';
import { fromCamera, fromGallery } from '../photos/photo-sources';
import { Button } from '../ui/Button';
import { Avatar } from '../ui/Photo';
import { Row, Stack } from '../ui/Stack';
import { Problem } from '../ui/Text';
import { PayoutCard } from './PayoutCard';

function PhotoChooser({ list, photo, onRemove }) {
  const styles = useStyles();
  const usable = photo?.state !== PhotoState.UNUSABLE;
  return (
    <Stack align="center" gap={12}>
      <Avatar
        user={{ photoUrl: usable && photo?.url }}
        uri={usable ? photo?.previewUri : undefined}
        size={110}
      />
      <Row wrap style={styles.buttons}>
        <Button {...fromGallery(list, 'Choose a photo')} kind="soft" />
        <Button {...fromCamera(list)} kind="soft" />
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
            onPress={onRemove}
          />
        )}
      </Row>
      <Problem centre>{list.notice ?? photo?.problem}</Problem>
    </Stack>
  );
}

/** Profile setup and Edit profile. `profile` comes from `useProfileForm`. */
export function ProfileForm({
  profile: { form, list, photo, removePhoto, home, setHome },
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
      <PhotoChooser list={list} photo={photo} onRemove={removePhoto} />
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

const useStyles = stylesHook(() => ({
  buttons: { justifyContent: 'center' },
}));
