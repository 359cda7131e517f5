import { LIMITS } from '@nearlend/rules/limits';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { useConfirm } from '../../../hooks/useConfirm';
import {
  joinToAbove,
  splitOffLastPhoto,
} from '../../../services/listing/batch';
import { DISCARD_DRAFT } from '../../../services/listing/draft-words';
import { selectProgress, selectStoredDraft, Sent } from '../../../store/drafts';
import { useStyles } from '../ListSeveralScreen.styles';

const askToJoin = (title) => ({
  title: 'Join these two items?',
  body: `The photos of “${title}” go to the item above, and its other details are dropped.`,
  yes: 'Join',
});

// A draft that may have become an item already can neither take photos nor give them away.
const isUnsent = (state, name) => {
  const { sent, runId } = selectProgress(state, name);
  return sent === Sent.NOTHING && !runId;
};

export function RowTools({ listing, above, number, onOpen }) {
  const { name, draft, photos } = listing;
  const styles = useStyles();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const title = draft.title.trim();
  const canJoin = useSelector(
    (state) =>
      Boolean(above) &&
      [name, above].every((each) => isUnsent(state, each)) &&
      (selectStoredDraft(state, above).photoKeys?.length ?? 0) +
        photos.length <=
        LIMITS.itemPhotos,
  );

  async function join() {
    if (!title || (await confirm(askToJoin(title))))
      dispatch(joinToAbove(name, above));
  }
  async function remove() {
    if (!title || (await confirm(DISCARD_DRAFT))) listing.discard();
  }

  return (
    <Row wrap gap={0} style={styles.tools}>
      {photos.length > 1 && (
        <Button
          label="Split"
          name={`Split the last photo off item ${number}`}
          kind="link"
          onPress={() => dispatch(splitOffLastPhoto(name))}
        />
      )}
      {canJoin && (
        <Button
          label="Join above"
          name={`Join item ${number} to the one above`}
          kind="link"
          onPress={join}
        />
      )}
      <IconButton
        name={`All details of item ${number}`}
        icon="create-outline"
        onPress={onOpen}
      />
      <IconButton
        name={`Remove item ${number}`}
        icon="trash-outline"
        onPress={remove}
      />
    </Row>
  );
}
