import { useDispatch } from 'react-redux';
import { useConfirm } from '../../hooks/useConfirm';
import { signOut } from '../../services/session/sign-out';
import { Button } from '../ui/Button';

export function SignOutButton({ kind = 'danger' }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const question = {
    title: 'Sign out?',
    body: 'Drafts, unsent messages and saved pages on this device will be removed.',
    yes: 'Sign out',
    no: 'Stay',
    danger: true,
  };
  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      kind={kind}
      large
      onPress={async () => (await confirm(question)) && dispatch(signOut())}
    />
  );
}
