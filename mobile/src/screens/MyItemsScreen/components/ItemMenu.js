import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';

const SWITCHES = {
  [ItemStatus.ACTIVE]: { label: 'Pause', icon: 'pause', to: ItemStatus.PAUSED },
  [ItemStatus.PAUSED]: { label: 'Resume', icon: 'play', to: ItemStatus.ACTIVE },
};

/** `actions` come from `useItemActions`. */
export function ItemMenu({ item, actions, onClose }) {
  const { to, ...statusButton } = SWITCHES[item.status];
  const closeAnd = (action) => () => {
    onClose();
    action(item);
  };
  return (
    <Sheet title={item.title} onClose={onClose}>
      <Stack>
        <Button
          label="Edit"
          icon="create-outline"
          kind="soft"
          large
          onPress={closeAnd(actions.edit)}
        />
        <Button
          label="Duplicate"
          icon="copy-outline"
          kind="soft"
          large
          onPress={closeAnd(actions.copy)}
        />
        <Button
          {...statusButton}
          kind="soft"
          large
          writes
          onPress={() => actions.setStatus(item, to).then(onClose)}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          kind="danger"
          large
          writes
          onPress={() => actions.remove(item).then(onClose)}
        />
      </Stack>
    </Sheet>
  );
}
