import { InfoRow } from '../../../components/ui/InfoRow';
import { Card } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useMoney } from '../../../hooks/useMoney';
import { capitalized } from '../../../utils/format';

const NOT_GIVEN = 'Not given';

/** What the lender said of the item before the rental, and whether they have changed their story. */
export function ItemWorth({ claim: { condition, worth, presentWorth } }) {
  const { exact } = useMoney();
  return (
    <Card>
      <InfoRow
        icon="pricetag-outline"
        title="Replacement value, when requested"
        detail={worth ? exact(worth) : NOT_GIVEN}
      />
      {Boolean(presentWorth) && presentWorth !== worth && (
        <Text type="small" tone="warning">
          The lender has since made it {exact(presentWorth)}.
        </Text>
      )}
      <InfoRow
        icon="sparkles-outline"
        title="Condition, when requested"
        detail={condition ? capitalized(condition) : NOT_GIVEN}
      />
    </Card>
  );
}
