import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { isSignedOut } from '../../../api/http';
import { listingCalls } from '../../../api/listings';
import { useConfirm } from '../../../hooks/useConfirm';
import { formOf } from '../../../services/listing/failures';
import { duplicate } from '../../../services/listing/new-drafts';
import { discardDraft } from '../../../services/listing/settle';
import { editName } from '../../../store/drafts';
import { toastShown } from '../../../store/toast';

const askToDelete = ({ title }) => ({
  title: 'Delete this item?',
  body: `“${title}” and its reviews will leave Nearlend. To hide it for a while, pause it instead.`,
  yes: 'Delete',
  no: 'Keep it',
  danger: true,
});

const askToPause = ({ title }, { message }) => ({
  title: 'Not deleted',
  body: `${title}: ${message}`,
  yes: 'Pause it',
});

/** What an item's menu does. It lives with the screen, since the menu closes and rows are recycled. */
export function useItemActions() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [changeItem] = listingCalls.useChangeItemMutation();
  const [deleteItem] = listingCalls.useDeleteItemMutation();

  const tell = ({ title }, error) =>
    isSignedOut(error) || dispatch(toastShown(`${title}: ${error.message}`));

  async function setStatus(item, status) {
    const { error } = await changeItem({ id: item.id, status });
    if (error) tell(item, error);
  }

  async function remove(item) {
    if (!(await confirm(askToDelete(item)))) return;
    const { error } = await deleteItem(item.id);
    const mayPause =
      item.status === ItemStatus.ACTIVE &&
      error?.code === REFUSALS.ITEM_HAS_BOOKINGS.code;
    if (!error || error.code === REFUSALS.ITEM_DELETED.code)
      dispatch(discardDraft(editName(item.ownerId, item.id)));
    else if (!mayPause) tell(item, error);
    else if (await confirm(askToPause(item, error)))
      await setStatus(item, ItemStatus.PAUSED);
  }

  return {
    setStatus,
    remove,
    edit: ({ id }) => navigation.navigate('EditItem', { id }),
    copy: (item) => navigation.navigate(...formOf(dispatch(duplicate(item)))),
  };
}
