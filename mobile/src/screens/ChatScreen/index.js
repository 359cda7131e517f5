import {
  bookingAt,
  isUnderWay,
  otherParty,
} from '@nearlend/rules/booking-flow';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { nameOf } from '../../components/profile/MemberRow';
import { IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { NextPage } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { useBooking } from '../../hooks/useBooking';
import { useChat } from '../../hooks/useChat';
import { useNow } from '../../hooks/useNow';
import { formatShortMoment } from '../../services/format';
import { selectUser } from '../../store/session';
import { useStyles } from './ChatScreen.styles';
import { Composer } from './components/Composer';

function Bubble({ message: { authorId, body, mediaUrl, sentAt } }) {
  const styles = useStyles();
  const own = authorId === useSelector(selectUser)?.id;
  const tone = own ? 'onFill' : 'onSurface';
  return (
    <View testID="message" style={[styles.bubble, own && styles.own]}>
      {mediaUrl && (
        <PhotoStrip urls={[mediaUrl]} title="Chat photo" size={200} />
      )}
      {Boolean(body) && (
        <Text tone={tone} selectable>
          {body}
        </Text>
      )}
      <Text type="caption" tone={tone} quiet={!own}>
        {formatShortMoment(sentAt)}
      </Text>
    </View>
  );
}

export function ChatScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const styles = useStyles();
  const now = useNow();
  const booking = useBooking(id).currentData;
  const { history, messages, send } = useChat(id);

  const header = (
    <Header
      title={booking ? nameOf(booking[otherParty(booking.party)]) : 'Chat'}
      onBack={navigation.goBack}
    >
      <IconButton
        name="Open the booking"
        icon="calendar-outline"
        onPress={() =>
          navigation.navigate('BookingDetail', { id }, { pop: true })
        }
      />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={
        booking?.chatId && (
          <Composer
            readOnly={!isUnderWay(bookingAt(booking, now))}
            send={send}
          />
        )
      }
    >
      {messages.length > 0 ? (
        <FlatList
          inverted
          tabIndex={0}
          data={messages}
          renderItem={({ item }) => <Bubble message={item} />}
          contentContainerStyle={styles.thread}
          onEndReached={() => history.hasNextPage && history.fetchNextPage()}
          ListFooterComponent={<NextPage query={history} />}
        />
      ) : (
        <Loaded query={history}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              body="Agree where and when to meet."
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
