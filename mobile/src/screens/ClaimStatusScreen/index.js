import { claimCalls } from '../../api/claims';
import { BookingSummary } from '../../components/bookings/BookingSummary';
import { ClaimDetails } from '../../components/claims/ClaimDetails';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Button } from '../../components/ui/Button';

export const ClaimStatusScreen = ({ navigation, route }) => (
  <LoadedScreen title="Claim" query={claimCalls.useClaimQuery(route.params.id)}>
    {(claim, header) => (
      <Screen header={header}>
        <Scroll gap={12}>
          <ClaimDetails claim={claim} />
          {claim.booking.party ? (
            <BookingSummary
              booking={claim.booking}
              role="link"
              onPress={() =>
                navigation.navigate(
                  'BookingDetail',
                  { id: claim.bookingId },
                  { pop: true },
                )
              }
            />
          ) : (
            <Button
              label="Open in the admin console"
              onPress={() =>
                navigation.popTo('AdminConsole', { claim: claim.id })
              }
            />
          )}
        </Scroll>
      </Screen>
    )}
  </LoadedScreen>
);
