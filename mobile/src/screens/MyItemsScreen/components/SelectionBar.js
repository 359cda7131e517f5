import { countOf } from '@nearlend/rules/counting';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { useDispatch } from 'react-redux';
import { listingCalls } from '../../../api/listings';
import { TabHeader } from '../../../components/layout/Header';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Stack } from '../../../components/ui/Stack';
import { Problem } from '../../../components/ui/Text';
import { useFailure } from '../../../hooks/useFailure';
import { toastShown } from '../../../store/toast';
import { useStyles } from '../MyItemsScreen.styles';

const CHANGES = [
  { label: 'Pause', done: 'Paused', status: ItemStatus.PAUSED },
  { label: 'Resume', done: 'Resumed', status: ItemStatus.ACTIVE },
];

/** Stands in for the header while items are being chosen from the `query`'s list. */
export function SelectionBar({ ids, query, onChange, onDone }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [setStatuses] = listingCalls.useSetStatusesMutation();
  const [failure, setFailure] = useFailure();

  async function selectAll() {
    let list = { data: query.currentData };
    while (!list.error && list.data?.pages.at(-1).nextCursor)
      list = await query.fetchNextPage();
    setFailure(list.error ?? null);
    if (list.error || !list.data) return;
    onChange(list.data.pages.flatMap(({ items }) => items.map(({ id }) => id)));
  }

  async function apply({ done, status }) {
    const { error } = await setStatuses({ ids, status });
    if (error) return setFailure(error);
    dispatch(toastShown(`${done} ${countOf(ids.length, 'item')}.`));
    onDone();
  }

  return (
    <>
      <TabHeader title={`${ids.length} selected`}>
        <Button label="Cancel" kind="link" onPress={onDone} />
      </TabHeader>
      <Stack style={styles.selection}>
        <ButtonRow gap={8}>
          <Button label="Select all" kind="plain" onPress={selectAll} />
          {CHANGES.map((change) => (
            <Button
              key={change.status}
              label={change.label}
              kind="soft"
              writes
              disabled={ids.length === 0}
              onPress={() => apply(change)}
            />
          ))}
        </ButtonRow>
        <Problem>{failure?.message}</Problem>
      </Stack>
    </>
  );
}
