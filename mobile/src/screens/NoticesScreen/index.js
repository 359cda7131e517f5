import { chatCalls } from '../../api/chats';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList, useEntries } from '../../components/ui/PagedList';
import { Card, Row } from '../../components/ui/Stack';
import { Tag } from '../../components/ui/Tag';
import { Problem, Text } from '../../components/ui/Text';
import { useFailure } from '../../hooks/useFailure';
import { screenOfNotice } from '../../services/notifications';
import { formatMoment } from '../../utils/format';
import { useStyles } from './NoticesScreen.styles';
import { useSeenOnSight } from './hooks/useSeenOnSight';

export function NoticesScreen({ navigation }) {
  const styles = useStyles();
  const query = chatCalls.useNoticesInfiniteQuery();
  const [markSeen] = chatCalls.useMarkNoticesSeenMutation();
  const notices = useEntries(query.currentData);
  const { newIds, listProps } = useSeenOnSight(notices);
  const unseen = query.currentData?.pages[0].unseen;
  const until = notices?.[0]?.createdAt;
  const [failure, setFailure] = useFailure(unseen);

  const header = (
    <Header title="Updates" onBack={navigation.goBack}>
      <IconButton
        name="Mark all as seen"
        icon="checkmark-done"
        writes
        disabled={!unseen}
        onPress={() => markSeen({ until }).unwrap().catch(setFailure)}
      />
    </Header>
  );

  function renderItem({ item }) {
    const screen = screenOfNotice(item);
    return (
      <Card
        gap={4}
        style={styles.notice}
        {...(screen && {
          role: 'link',
          onPress: () => navigation.navigate(...screen),
        })}
      >
        <Text>{item.body}</Text>
        <Row spread>
          <Text type="caption" quiet>
            {formatMoment(item.createdAt)}
          </Text>
          {newIds.has(item.id) && <Tag label="New" tone="primary" />}
        </Row>
      </Card>
    );
  }

  return (
    <Screen header={header}>
      <Problem centre>{failure?.message}</Problem>
      <PagedList
        {...listProps}
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No updates yet"
            body="News of your bookings, claims and alerts will show here."
          />
        }
      />
    </Screen>
  );
}
