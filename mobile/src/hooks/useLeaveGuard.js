import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { WritesUnderWay } from './screen-writes';
import { useConfirm } from './useConfirm';

const NOT_SAVED = {
  title: 'Discard your changes?',
  body: 'They have not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  danger: true,
};
const BEING_SENT = {
  title: 'This is still being sent',
  body: 'Leaving will not call it back. You will be told if it does not go through.',
  yes: 'Leave',
  no: 'Wait here',
};

/** Asks before unsaved input is left behind. Call the result to leave without the question. */
export function useLeaveGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const sending = useContext(WritesUnderWay) > 0;
  const confirm = useConfirm(sending);
  const free = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!free.current) {
      if (!(await confirm(sending ? BEING_SENT : NOT_SAVED))) return;
      if (!sending) onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (leave) => {
    free.current = true;
    // From under another screen, or once gone, it would close whichever screen is on top.
    if (navigation.isFocused()) leave();
    else navigation.addListener('focus', leave);
  };
}
