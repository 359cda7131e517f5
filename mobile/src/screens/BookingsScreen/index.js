import { BookingSide, BookingStatus } from '@nearlend/rules/vocabulary';
import { useMemo } from 'react';
import { bookingCalls } from '../../api/bookings';
import { BookingSummary } from '../../components/bookings/BookingSummary';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  PagedList,
  RefreshButton,
  reloadList,
  useEntries,
} from '../../components/ui/PagedList';
import { Segments } from '../../components/ui/Segments';
import { Heading } from '../../components/ui/Text';
import { capitalized, choicesOf } from '../../utils/format';
import { useStyles } from './BookingsScreen.styles';

const EMPTY = {
  [BookingSide.BORROWING]: {
    title: 'Nothing borrowed yet',
    body: 'Request an item and it will show here.',
    action: 'See what is nearby',
    tab: 'Feed',
  },
  [BookingSide.LENDING]: {
    title: 'No requests yet',
    body: 'Requests for your items will show here.',
    action: 'Go to My items',
    tab: 'MyItems',
  },
};

const groupByStatus = (bookings) =>
  Object.values(BookingStatus).flatMap((status) => {
    const group = bookings.filter((booking) => booking.status === status);
    return group.length > 0
      ? [{ id: status, heading: capitalized(status) }, ...group]
      : [];
  });

export function BookingsScreen({ navigation, route }) {
  const styles = useStyles();
  const side =
    route.params?.side === BookingSide.LENDING
      ? BookingSide.LENDING
      : BookingSide.BORROWING;
  const query = bookingCalls.useBookingsInfiniteQuery(side);
  const bookings = useEntries(query.currentData);
  const rows = useMemo(() => bookings && groupByStatus(bookings), [bookings]);
  const { title, body, action, tab } = EMPTY[side];

  const renderItem = ({ item }) =>
    item.heading ? (
      <Heading type="label" quiet style={styles.heading}>
        {item.heading}
      </Heading>
    ) : (
      <BookingSummary
        booking={item}
        role="link"
        style={styles.booking}
        onPress={() => navigation.navigate('BookingDetail', { id: item.id })}
      />
    );

  const header = (
    <>
      <TabHeader title="Bookings">
        <RefreshButton onPress={() => reloadList(query)} />
      </TabHeader>
      <Segments
        name="Side"
        choices={choicesOf(BookingSide)}
        value={side}
        style={styles.sides}
        onChange={(chosen) => navigation.setParams({ side: chosen })}
      />
    </>
  );
  return (
    <Screen header={header}>
      <PagedList
        key={side}
        query={query}
        entries={rows}
        renderItem={renderItem}
        getItemType={(row) => (row.heading ? 'heading' : 'booking')}
        empty={
          <EmptyState icon="calendar-outline" title={title} body={body}>
            <Button label={action} onPress={() => navigation.navigate(tab)} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
