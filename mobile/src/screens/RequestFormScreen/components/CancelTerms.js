import { percentInWords } from '@nearlend/rules/counting';
import {
  LATE_CANCEL_HOURS,
  LATE_CANCEL_PERCENT,
  lateCancelFrom,
  lateCancelSplit,
} from '@nearlend/rules/pricing';
import { Card } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { useMoney } from '../../../hooks/useMoney';
import { formatMoment } from '../../../utils/format';

/** `of` holds a period and its charges. */
export function CancelTerms({ of, now }) {
  const { exact } = useMoney();
  const part = `you get ${percentInWords(LATE_CANCEL_PERCENT.refund)}: ${exact(lateCancelSplit(of).refund)}.`;
  const terms = [
    now < lateCancelFrom(of)
      ? `Cancel before ${formatMoment(lateCancelFrom(of))} and you get all ${exact(of.total)} back. After that, or if you do not show up, ${part}`
      : `The start is within ${LATE_CANCEL_HOURS} hours. If you cancel after approval, or do not show up, ${part}`,
    'You cannot cancel once the rental has started, or you have confirmed the handover.',
    'If the lender cancels or does not show up, you get all of it back.',
  ];
  return (
    <Card gap={6}>
      <Heading type="strong">Cancellation terms</Heading>
      {terms.map((term) => (
        <Text key={term} type="small" quiet>
          {term}
        </Text>
      ))}
    </Card>
  );
}
