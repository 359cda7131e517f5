import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { chatCalls } from '../../../api/chats';
import { ChatTags } from '../../../components/chat/ChatTags';
import { Button } from '../../../components/ui/Button';
import { useStyles } from '../BookingDetailScreen.styles';

export function ChatButton({ booking: { chatId } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const chat = chatCalls.useChatQuery(chatId, { skip: !chatId }).currentData;
  return (
    <View>
      <Button
        label="Chat"
        icon="chatbubbles-outline"
        kind="soft"
        disabled={!chatId}
        note={!chatId && 'The chat opens on approval.'}
        onPress={() => navigation.navigate('Chat', { id: chatId })}
      />
      <ChatTags
        chatId={chatId}
        unreadCount={chat?.unreadCount}
        style={styles.chatTags}
      />
    </View>
  );
}
