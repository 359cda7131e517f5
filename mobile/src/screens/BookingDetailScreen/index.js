import { bookingAt, otherParty } from '@nearlend/rules/booking-flow';
import { BookingSummary } from '../../components/bookings/BookingSummary';
import { PaymentCard } from '../../components/bookings/PaymentCard';
import { Timeline } from '../../components/bookings/Timeline';
import {
  CLAIM_TYPE_NAMES,
  ClaimStatusTag,
} from '../../components/claims/ClaimTags';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { PlaceRow } from '../../components/location/PlaceRow';
import { MemberRow } from '../../components/profile/MemberRow';
import { InfoRow } from '../../components/ui/InfoRow';
import { Card } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useBooking } from '../../hooks/useBooking';
import { useNow } from '../../hooks/useNow';
import { useSeenNotices } from '../../hooks/useSeenNotices';
import { capitalized } from '../../utils/format';
import { Actions } from './components/Actions';
import { AwayNote } from './components/AwayNote';
import { NextStep } from './components/NextStep';

export function BookingDetailScreen({ navigation, route }) {
  const now = useNow();
  useSeenNotices(route.params.id);

  function draw(stored, header) {
    const booking = bookingAt(stored, now);
    const { meetup, message, claims } = booking;
    const other = otherParty(booking.party);
    return (
      <Screen header={header}>
        <Scroll gap={12}>
          <BookingSummary
            booking={booking}
            role="link"
            onPress={() =>
              navigation.push('ItemDetail', { id: booking.itemId })
            }
          />
          <NextStep booking={booking} />
          <AwayNote booking={booking} />
          <Actions booking={booking} now={now} />
          {claims.map((claim) => (
            <Card key={claim.id}>
              <InfoRow
                icon="shield-outline"
                title={`Claim: ${CLAIM_TYPE_NAMES[claim.type]}`}
                end={<ClaimStatusTag claim={claim} />}
                onPress={() =>
                  navigation.navigate('ClaimStatus', { id: claim.id })
                }
              />
            </Card>
          ))}
          <Card>
            <MemberRow
              user={booking[other]}
              caption={capitalized(other)}
              onPress={() =>
                navigation.push('Member', { id: booking[other].id })
              }
            />
            {Boolean(message) && (
              <Text selectable>
                <Text quiet>With the request: </Text>
                {message}
              </Text>
            )}
          </Card>
          {meetup && (
            <Card>
              <PlaceRow
                lat={meetup.lat}
                lng={meetup.lng}
                exact
                note={meetup.pickupNote}
                title="Meetup spot"
              />
              {Boolean(meetup.meetupPref) && (
                <InfoRow
                  icon="time-outline"
                  title="Preferred meetup"
                  detail={meetup.meetupPref}
                />
              )}
            </Card>
          )}
          <PaymentCard booking={booking} />
          <Timeline booking={booking} />
        </Scroll>
      </Screen>
    );
  }

  return (
    <LoadedScreen title="Booking" query={useBooking(route.params.id)}>
      {draw}
    </LoadedScreen>
  );
}
