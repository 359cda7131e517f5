import { useSelector } from 'react-redux';
import { usePayoutSetup } from '../../hooks/usePayoutSetup';
import { selectUser } from '../../store/session';
import { Button } from '../ui/Button';
import { InfoRow } from '../ui/InfoRow';
import { Card } from '../ui/Stack';
import { Tag } from '../ui/Tag';

export function PayoutCard() {
  const { payoutsEnabled } = useSelector(selectUser);
  const setUpPayouts = usePayoutSetup();
  return (
    <Card>
      <InfoRow
        icon="wallet-outline"
        title={payoutsEnabled ? 'Payouts are set up' : 'Payouts'}
        detail={
          payoutsEnabled ? 'No real money moves' : 'Needed before you lend'
        }
        end={<Tag label="Test mode" tone="warning" />}
      />
      {!payoutsEnabled && (
        <Button
          label="Set up payouts"
          kind="soft"
          writes
          onPress={setUpPayouts}
        />
      )}
    </Card>
  );
}
