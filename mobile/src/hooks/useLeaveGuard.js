import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/ui/Confirm';

/** Asks before unsaved input is left behind. Call the result to leave without the question. */
export function useLeaveGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const free = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!free.current) {
      const question = {
        title: 'Discard your changes?',
        body: 'They have not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      };
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (leave) => {
    free.current = true;
    leave();
  };
}
