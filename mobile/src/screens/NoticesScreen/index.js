import { useEffect, useState } from 'react';
import { chatCalls } from '../../api/chats';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Card, Row } from '../../components/layout/Stack';
import { EmptyState } from '../../components/ui/EmptyState';
import { HALF_GAP, PagedList } from '../../components/ui/PagedList';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../services/format';
import { screenOfNotice } from '../../services/notifications';

export function NoticesScreen({ navigation }) {
  const query = chatCalls.useNoticesInfiniteQuery();
  const [markSeen] = chatCalls.useMarkNoticesSeenMutation();
  const page = query.currentData?.pages[0];
  // They count as seen at once, but stay marked for this visit.
  const [fresh, setFresh] = useState([]);

  useEffect(() => {
    if (!page?.unseen) return;
    setFresh((earlier) => [
      ...earlier,
      ...page.items.filter(({ seen }) => !seen).map(({ id }) => id),
    ]);
    markSeen({ until: page.items[0].createdAt });
  }, [markSeen, page]);

  function renderItem({ item }) {
    const screen = screenOfNotice(item);
    return (
      <Card
        gap={4}
        style={{ margin: HALF_GAP }}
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
          {fresh.includes(item.id) && <Tag label="New" tone="primary" />}
        </Row>
      </Card>
    );
  }

  return (
    <Screen header={<Header title="Updates" onBack={navigation.goBack} />}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No updates yet"
            body="News of your bookings and claims will show here."
          />
        }
      />
    </Screen>
  );
}
