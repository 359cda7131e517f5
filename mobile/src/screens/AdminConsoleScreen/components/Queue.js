import { AgentQueue, QueueState } from '@nearlend/rules/vocabulary';
import { claimCalls } from '../../../api/claims';
import { moderationCalls } from '../../../api/moderation';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PagedList } from '../../../components/ui/PagedList';
import { Segments } from '../../../components/ui/Segments';
import { Card, Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { choicesOf } from '../../../utils/format';
import { useStyles } from '../AdminConsoleScreen.styles';
import { QUEUES } from '../queues';

const useLists = (state) => ({
  [AgentQueue.CLAIMS]: claimCalls.useClaimQueueInfiniteQuery(state),
  [AgentQueue.REPORTS]: moderationCalls.useReportQueueInfiniteQuery(state),
  [AgentQueue.DISPUTES]: claimCalls.useDisputeQueueInfiniteQuery(state),
  [AgentQueue.PAYMENTS]: claimCalls.useStuckPaymentsInfiniteQuery(),
});

function withCount(label, query) {
  const { items = [], nextCursor } = query.currentData?.pages[0] ?? {};
  return items.length > 0
    ? `${label} · ${items.length}${nextCursor ? '+' : ''}`
    : label;
}

/** One of the agents' queues, under a choice that shows how much waits in each. */
export function Queue({ name, state, openId, onQueue, onState, onOpen }) {
  const styles = useStyles();
  const waiting = useLists(QueueState.OPEN);
  const query = useLists(state)[name];
  const { Entry, Desk, about } = QUEUES[name];

  const renderItem = ({ item }) => (
    <Card
      gap={6}
      {...(Desk && { role: 'link', onPress: () => onOpen(item.id) })}
      style={[styles.entry, item.id === openId && styles.openEntry]}
    >
      <Text type="strong" numberOfLines={1}>
        {item.title}
      </Text>
      <Entry entry={item} />
    </Card>
  );

  return (
    <>
      <Stack style={styles.choices}>
        <Segments
          name="Queue"
          choices={choicesOf(AgentQueue).map(({ value, label }) => ({
            value,
            label: withCount(QUEUES[value].label ?? label, waiting[value]),
          }))}
          value={name}
          onChange={onQueue}
        />
        {Desk && (
          <Segments
            name="State"
            choices={choicesOf(QueueState)}
            value={state}
            onChange={onState}
          />
        )}
      </Stack>
      <PagedList
        key={`${name} ${state}`}
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={`No ${Desk ? state : 'stuck'} ${name}`}
            body={about}
          />
        }
      />
    </>
  );
}
