import { chatCalls } from '../../api/chats';
import { ChatTags } from '../../components/chat/ChatTags';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  PagedList,
  RefreshButton,
  reloadList,
} from '../../components/ui/PagedList';
import { RowPicture } from '../../components/ui/Photo';
import { Card, Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatDay, nameOf } from '../../utils/format';
import { useStyles } from './InboxScreen.styles';

function Thread({
  chat: { id, cardUrl, title, otherParty, lastMessage, unreadCount, activeAt },
  onPress,
}) {
  const styles = useStyles();
  return (
    <Card role="link" onPress={onPress} style={styles.thread}>
      <Row gap={12}>
        <RowPicture path={cardUrl} />
        <Stack gap={0} grow>
          <Row>
            <Text type="strong" grow numberOfLines={1}>
              {nameOf(otherParty)}
            </Text>
            <Text type="caption" quiet>
              {formatDay(activeAt)}
            </Text>
          </Row>
          <Text type="caption" tone="primary" numberOfLines={1}>
            {title}
          </Text>
          <Row>
            <Text
              type={unreadCount > 0 ? 'label' : 'small'}
              quiet={unreadCount === 0}
              grow
              numberOfLines={1}
            >
              {lastMessage ? lastMessage.body || 'Photo' : 'No messages yet'}
            </Text>
            <ChatTags chatId={id} unreadCount={unreadCount} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export function InboxScreen({ navigation }) {
  const query = chatCalls.useChatsInfiniteQuery();
  const unseen = chatCalls.useNoticesInfiniteQuery().data?.pages[0].unseen;
  const header = (
    <TabHeader title="Inbox">
      <RefreshButton onPress={() => reloadList(query)} />
      <Chip
        icon="notifications"
        label={unseen ? `Updates · ${unseen}` : 'Updates'}
        selected={unseen > 0}
        onPress={() => navigation.navigate('Notices')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Thread
            chat={item}
            onPress={() => navigation.navigate('Chat', { id: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            body="A chat opens when a request is approved."
          />
        }
      />
    </Screen>
  );
}
