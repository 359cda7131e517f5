import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Thumbnail } from '../../../components/ui/Photo';
import { Row } from '../../../components/ui/Stack';
import { Problem, Text } from '../../../components/ui/Text';
import { useConfirm } from '../../../hooks/useConfirm';
import { useOnline } from '../../../hooks/useOnline';
import { retryMessage, selectCanRetry } from '../../../services/chat/outbox';
import { messageRemoved } from '../../../store/outbox';
import { photoByKey } from '../../../store/photos';
import { selectUser } from '../../../store/session';
import { formatShortMoment } from '../../../utils/format';
import { useStyles } from '../ChatScreen.styles';

const PHOTO_SIZE = 200;

const REMOVE = {
  title: 'Remove this message?',
  body: 'It will not be tried again.',
  yes: 'Yes, remove',
  no: 'Keep it',
  danger: true,
};

function UnsentPhoto({ photoKey }) {
  const uri = useSelector(
    (state) => photoByKey(state.photos, photoKey).previewUri,
  );
  return <Thumbnail uri={uri} alt="Your photo" size={PHOTO_SIZE} />;
}

const Pending = () => (
  <Row gap={4}>
    <Icon name="time-outline" size={13} tone="onFill" />
    <Text type="caption" tone="onFill">
      {useOnline() ? 'Sending…' : 'Waiting for a connection'}
    </Text>
  </Row>
);

function Failed({ entry }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const canRetry = useSelector((state) => selectCanRetry(state, entry));
  async function remove() {
    if (await confirm(REMOVE)) dispatch(messageRemoved(entry.clientId));
  }
  return (
    <>
      <Problem>{entry.failure.message}</Problem>
      <Row wrap style={styles.remedies}>
        <Button label="Remove" kind="plain" onPress={remove} />
        {canRetry && (
          <Button
            label="Retry"
            icon="refresh"
            kind="plain"
            writes
            onPress={() => dispatch(retryMessage(entry))}
          />
        )}
      </Row>
    </>
  );
}

/** `row` is a stored message, or an entry of the outbox. */
export const Bubble = memo(function Bubble({ row }) {
  const { authorId, body, mediaUrl, photoKey, sentAt, failure } = row;
  const styles = useStyles();
  const own = authorId === useSelector(selectUser)?.id;
  const tone = own && !failure ? 'onFill' : 'onSurface';
  return (
    <View
      testID="message"
      style={[styles.bubble, own && styles.own, failure && styles.failed]}
    >
      {mediaUrl && (
        <PhotoStrip urls={[mediaUrl]} title="Chat photo" size={PHOTO_SIZE} />
      )}
      {photoKey && <UnsentPhoto photoKey={photoKey} />}
      {Boolean(body) && (
        <Text tone={tone} selectable>
          {body}
        </Text>
      )}
      {sentAt && (
        <Text type="caption" tone={tone} quiet={!own}>
          {formatShortMoment(sentAt)}
        </Text>
      )}
      {!sentAt && (failure ? <Failed entry={row} /> : <Pending />)}
    </View>
  );
});
