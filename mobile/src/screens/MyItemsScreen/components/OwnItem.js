import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { listingCalls } from '../../../api/listings';
import { Price } from '../../../components/items/Price';
import { Card, Row, Stack } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/Confirm';
import { HALF_GAP } from '../../../components/ui/PagedList';
import { Thumbnail } from '../../../components/ui/Photo';
import { Tag } from '../../../components/ui/Tag';
import { Problem, Text } from '../../../components/ui/Text';
import { Touch } from '../../../components/ui/Touch';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { discardDraft } from '../../../services/listing/publish';
import { draftName } from '../../../store/drafts';

export function OwnItem({ item }) {
  const { id, title, status } = item;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const open = useOpenItem();
  const confirm = useConfirm();
  const [changeItem, changing] = listingCalls.useChangeItemMutation();
  const [deleteItem, deleting] = listingCalls.useDeleteItemMutation();
  const active = status === ItemStatus.ACTIVE;

  function toggle() {
    deleting.reset();
    return changeItem({
      id,
      status: active ? ItemStatus.PAUSED : ItemStatus.ACTIVE,
    });
  }

  async function remove() {
    const question = {
      title: 'Delete this item?',
      body: `“${title}” and its reviews will leave Nearlend. To hide it for a while, pause it instead.`,
      yes: 'Delete',
      no: 'Keep it',
      danger: true,
    };
    if ((await confirm(question)) && (await deleteItem(id)).data)
      dispatch(discardDraft(draftName(item.ownerId, id)));
  }

  const button = (label, props) => (
    <Button
      label={label}
      name={`${label} ${title}`}
      kind="soft"
      grow
      {...props}
    />
  );
  return (
    <Card style={{ margin: HALF_GAP, padding: 12 }}>
      <Touch role="link" onPress={() => open(item)}>
        <Row gap={12}>
          <Thumbnail path={item.cardUrl} placeholder={item.placeholder} />
          <Stack gap={0} grow>
            <Text type="strong" numberOfLines={2}>
              {title}
            </Text>
            <Price of={item} type="small" tone="onSurfaceVariant" />
          </Stack>
          <Tag label={status} tone={active ? 'success' : undefined} />
        </Row>
      </Touch>
      <Row>
        {button('Edit', {
          onPress: () => navigation.navigate('EditItem', { id }),
        })}
        {button(active ? 'Pause' : 'Resume', { writes: true, onPress: toggle })}
        {button('Delete', { writes: true, kind: 'danger', onPress: remove })}
      </Row>
      <Problem>{(deleting.error ?? changing.error)?.message}</Problem>
    </Card>
  );
}
