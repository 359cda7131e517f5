import { useDispatch } from 'react-redux';
import { moderationCalls } from '../../api/moderation';
import { useConfirm } from '../../hooks/useConfirm';
import { toastShown } from '../../store/toast';
import { nameOf } from '../../utils/format';
import { Button } from '../ui/Button';

export function BlockButton({ member, blocked }) {
  const dispatch = useDispatch();
  const confirm = useConfirm(blocked);
  const [setBlock] = moderationCalls.useSetBlockMutation();
  const label = blocked ? 'Unblock' : 'Block';

  async function toggle() {
    const question = {
      title: `Block ${nameOf(member)}?`,
      body: 'Neither of you will see or be able to request the other’s items. Bookings under way go on.',
      yes: 'Yes, block',
      danger: true,
    };
    if (!blocked && !(await confirm(question))) return;
    const { error } = await setBlock({ id: member.id, blocked: !blocked });
    dispatch(toastShown(error?.message ?? `${label}ed ${nameOf(member)}.`));
  }
  return (
    <Button
      label={label}
      name={`${label} ${nameOf(member)}`}
      icon="ban-outline"
      kind="link"
      writes
      onPress={toggle}
    />
  );
}
