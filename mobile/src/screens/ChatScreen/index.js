import {
  bookingAt,
  isUnderWay,
  otherParty,
} from '@nearlend/rules/booking-flow';
import { ReportKind } from '@nearlend/rules/vocabulary';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { ReportButton } from '../../components/profile/ReportButton';
import { IconButton } from '../../components/ui/Button';
import { EmptyState, FailedState } from '../../components/ui/EmptyState';
import { Waiting } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Stack';
import { useBooking } from '../../hooks/useBooking';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { chatWatched } from '../../store/threads';
import { nameOf } from '../../utils/format';
import { Composer } from './components/Composer';
import { Missing } from './components/Missing';
import { Thread } from './components/Thread';
import { useThread } from './hooks/useThread';

function NoRows({ thread: { isLoaded, latest } }) {
  if (isLoaded)
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        body="Agree where and when to meet."
      />
    );
  if (!latest.failure) return <Waiting />;
  return (
    <FailedState query={{ error: latest.failure, refetch: latest.retry }} />
  );
}

export function ChatScreen({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useDispatch();
  const now = useNow();
  const online = useOnline();
  const booking = useBooking(id).currentData;
  const thread = useThread(id);

  useFocusEffect(
    useCallback(() => {
      dispatch(chatWatched(id));
      return () => dispatch(chatWatched(null));
    }, [dispatch, id]),
  );

  const header = (
    <Header
      title={booking ? nameOf(booking[otherParty(booking.party)]) : 'Chat'}
      subtitle={booking?.title}
      onBack={navigation.goBack}
    >
      <Row gap={0}>
        {booking?.chatId && (
          <ReportButton small kind={ReportKind.CHAT} subjectId={id} />
        )}
        <IconButton
          name="Open the booking"
          icon="calendar-outline"
          onPress={() =>
            navigation.navigate('BookingDetail', { id }, { pop: true })
          }
        />
      </Row>
    </Header>
  );
  const composer = booking?.chatId && (
    <Composer chatId={id} readOnly={!isUnderWay(bookingAt(booking, now))} />
  );
  return (
    <Screen header={header} footer={composer}>
      {online && thread.isLoaded && thread.latest.failure && (
        <Missing onRetry={thread.latest.retry}>
          Some messages may be missing.
        </Missing>
      )}
      {thread.rows.length > 0 ? (
        <Thread chatId={id} thread={thread} />
      ) : (
        <Scroll>
          <NoRows thread={thread} />
        </Scroll>
      )}
    </Screen>
  );
}
