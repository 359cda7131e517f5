import { useSelector } from 'react-redux';
import { selectHasFailed } from '../../store/outbox';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';

/** What in a chat needs the member. */
export function ChatTags({ chatId, unreadCount, style }) {
  const hasFailed = useSelector((state) => selectHasFailed(state, chatId));
  return (
    <Row gap={4} style={style}>
      {hasFailed && <Tag label="Not sent" tone="error" />}
      {unreadCount > 0 && <Tag label={`${unreadCount} new`} tone="onFill" />}
    </Row>
  );
}
