import { MESSAGE_FIELDS } from '@nearlend/rules/fields';
import { REFUSALS } from '@nearlend/rules/refusals';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { TextBox } from '../../../components/form/TextBox';
import { PhotoTile } from '../../../components/photos/PhotoTile';
import {
  fromCamera,
  fromGallery,
} from '../../../components/photos/photo-sources';
import { IconButton } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { useFailure } from '../../../hooks/useFailure';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useOnline } from '../../../hooks/useOnline';
import { useScreenPhotos } from '../../../hooks/usePhotoList';
import { sendMessage } from '../../../services/chat/outbox';
import { PhotoState } from '../../../store/photos';
import { useStyles } from '../ChatScreen.styles';

/** Send moves what is in the box to the outbox, so the next message can start at once. */
export function Composer({ chatId, readOnly }) {
  const dispatch = useDispatch();
  const online = useOnline();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [failure, setFailure] = useFailure(text);
  const list = useScreenPhotos({ purpose: PhotoPurpose.CHAT, max: 1 });
  const [photo] = list.photos;
  const isEmpty = !text.trim() && !photo;
  useLeaveGuard(!isEmpty);

  function send() {
    const { value: body, error } = MESSAGE_FIELDS.body(text);
    if (error) return setFailure({ message: error });
    if ((!body && !photo) || photo?.state === PhotoState.UNUSABLE) return;
    const [photoKey] = list.handOver();
    setText('');
    dispatch(sendMessage({ chatId, body, photoKey }));
  }

  // In a browser Enter sends, and Shift+Enter starts a new line.
  function onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing)
      return;
    event.preventDefault();
    if (online) send();
  }

  if (readOnly && isEmpty)
    return (
      <Text type="small" quiet centre>
        {REFUSALS.CHAT_READ_ONLY.message}
      </Text>
    );
  return (
    <>
      <Problem>{failure?.message ?? list.notice ?? photo?.problem}</Problem>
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
        <IconButton {...fromGallery(list, 'Add a photo')} />
        <IconButton {...fromCamera(list)} />
        <TextBox
          aria-label="Message"
          placeholder="Message"
          multiline
          rows={
            Platform.OS === 'web'
              ? Math.min(4, text.split('\n').length)
              : undefined
          }
          value={text}
          onChangeText={setText}
          onKeyPress={onKeyPress}
          style={styles.box}
          outlineStyle={styles.outline}
          contentStyle={styles.input}
        />
        <IconButton
          name="Send"
          icon="arrow-up"
          kind="main"
          writes
          style={styles.send}
          onPress={send}
        />
      </Row>
    </>
  );
}
