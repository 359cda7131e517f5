import { MESSAGE_FIELDS } from '@nearlend/rules/fields';
import { REFUSALS } from '@nearlend/rules/refusals';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useFieldBox } from '../../../components/form/field-box';
import { Row } from '../../../components/layout/Stack';
import { PhotoTile } from '../../../components/photos/PhotoTile';
import { IconButton } from '../../../components/ui/Button';
import { Problem, Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useScreenPhotos } from '../../../hooks/usePhotoList';
import { PhotoSource } from '../../../services/photos/pick-photos';
import { useColors } from '../../../theme';
import { useStyles } from '../ChatScreen.styles';

/** The text stays in the box until the server has stored it. */
export function Composer({ readOnly, send }) {
  const styles = useStyles();
  const field = useFieldBox();
  const colors = useColors();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const list = useScreenPhotos({ purpose: PhotoPurpose.CHAT, max: 1 });
  const [photo] = list.photos;
  const isEmpty = !text.trim() && !photo;
  useLeaveGuard(!isEmpty);

  async function submit() {
    const { value: body, error } = MESSAGE_FIELDS.body(text);
    setProblem(error);
    if (error || isEmpty) return;
    try {
      const [mediaUrl] = await list.urls();
      await send({ body, mediaUrl });
      // Whatever was typed while this was on its way is the start of the next message.
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
      if (photo) list.remove(photo.key);
    } catch (failure) {
      setProblem(`Not sent. ${failure.message}`);
    }
  }
  const sending = useAction({ onPress: submit, writes: true });

  // In a browser Enter sends, and Shift+Enter starts a new line.
  function onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing)
      return;
    event.preventDefault();
    if (!sending.isDisabled) sending.press();
  }

  if (readOnly && isEmpty)
    return (
      <Text type="small" quiet centre>
        {REFUSALS.CHAT_READ_ONLY.message}
      </Text>
    );
  return (
    <>
      <Problem>{problem ?? list.notice ?? photo?.problem}</Problem>
      {photo && (
        <View style={styles.attachment}>
          <PhotoTile
            photo={photo}
            number={1}
            onRetry={() => list.retry(photo.key)}
            onRemove={() => list.remove(photo.key)}
          />
        </View>
      )}
      <Row gap={2} align="flex-end">
        <IconButton
          name="Add a photo from the gallery"
          icon="images-outline"
          onPress={() => void list.pick(PhotoSource.GALLERY)}
        />
        <IconButton
          name="Take a photo with the camera"
          icon="camera-outline"
          onPress={() => void list.pick(PhotoSource.CAMERA)}
        />
        <View style={[field.box, styles.box]}>
          <TextInput
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.onSurfaceVariant}
            multiline
            rows={
              Platform.OS === 'web'
                ? Math.min(4, text.split('\n').length)
                : undefined
            }
            value={text}
            onChangeText={setText}
            onKeyPress={onKeyPress}
            style={[field.input, styles.input]}
          />
        </View>
        <IconButton
          name="Send"
          icon="arrow-up"
          kind="main"
          writes
          busy={sending.isBusy}
          style={{ marginLeft: 6 }}
          onPress={() => void sending.press()}
        />
      </Row>
    </>
  );
}
