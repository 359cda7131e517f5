import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { isSignedOut } from '../../../api/http';
import { listingCalls } from '../../../api/listings';
import { Price } from '../../../components/items/Price';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Thumbnail } from '../../../components/ui/Photo';
import { Card, Row, Stack } from '../../../components/ui/Stack';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { useConfirm } from '../../../hooks/useConfirm';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { discardDraft } from '../../../services/listing/settle';
import { draftName } from '../../../store/drafts';
import { toastShown } from '../../../store/toast';
import { useStyles } from '../MyItemsScreen.styles';

const askToDelete = (title) => ({
  title: 'Delete this item?',
  body: `“${title}” and its reviews will leave Nearlend. To hide it for a while, pause it instead.`,
  yes: 'Delete',
  no: 'Keep it',
  danger: true,
});

const askToPause = (title, { message }) => ({
  title: 'Not deleted',
  body: `${title}: ${message}`,
  yes: 'Pause it',
});

export function OwnItem({ item }) {
  const { id, title, status } = item;
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const open = useOpenItem();
  const confirm = useConfirm();
  const [changeItem] = listingCalls.useChangeItemMutation();
  const [deleteItem] = listingCalls.useDeleteItemMutation();
  const active = status === ItemStatus.ACTIVE;

  // The row itself may be behind the tab bar by then, or scrolled away.
  const tell = (error) =>
    isSignedOut(error) || dispatch(toastShown(`${title}: ${error.message}`));

  async function setStatus(next) {
    const { error } = await changeItem({ id, status: next });
    if (error) tell(error);
  }
  const pause = () => setStatus(ItemStatus.PAUSED);
  const resume = () => setStatus(ItemStatus.ACTIVE);

  async function remove() {
    if (!(await confirm(askToDelete(title)))) return;
    const { error } = await deleteItem(id);
    if (!error || error.code === REFUSALS.ITEM_DELETED.code)
      dispatch(discardDraft(draftName(item.ownerId, id)));
    else if (!active || error.code !== REFUSALS.ITEM_HAS_BOOKINGS.code)
      tell(error);
    else if (await confirm(askToPause(title, error))) await pause();
  }

  const button = (label, props) => (
    <Button label={label} name={`${label} ${title}`} kind="soft" {...props} />
  );
  return (
    <Card style={styles.row}>
      <Touch role="link" onPress={() => open(item)}>
        <Row gap={12}>
          <Thumbnail path={item.cardUrl} placeholder={item.placeholder} />
          <Stack gap={0} grow>
            <Text type="strong" numberOfLines={2}>
              {title}
            </Text>
            <Price of={item} type="small" tone="onSurfaceVariant" />
          </Stack>
          <Stack gap={4} align="flex-end">
            <Tag label={status} tone={active ? 'success' : undefined} />
            {item.notBackYet && <Tag label="Not back yet" tone="warning" />}
          </Stack>
        </Row>
      </Touch>
      <ButtonRow gap={8}>
        {button('Edit', {
          onPress: () => navigation.navigate('EditItem', { id }),
        })}
        {button(active ? 'Pause' : 'Resume', {
          writes: true,
          onPress: active ? pause : resume,
        })}
        {button('Delete', { writes: true, kind: 'danger', onPress: remove })}
      </ButtonRow>
    </Card>
  );
}
