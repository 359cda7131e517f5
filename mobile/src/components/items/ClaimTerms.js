import { CLAIM_WINDOW, NOT_BACK_AFTER } from '@nearlend/rules/booking-flow';
import { RESPONSE_HOURS } from '@nearlend/rules/claims';
import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

const hours = Object.values(RESPONSE_HOURS);

const TERMS = {
  'What a claim covers': `An item that comes back damaged or with pieces missing, which either of you can report. The lender can also report one that is not back ${spanInWords(NOT_BACK_AFTER)} after the end.`,
  'How to file one': `Open the booking and tap File a claim, from the handover until ${spanInWords(CLAIM_WINDOW)} after the end. Say what happened, and add up to ${LIMITS.claimPhotos} photos.`,
  'What happens then': `Lender services answers within ${Math.min(...hours)} to ${Math.max(...hours)} hours, by how severe it is, and decides the claim. You can both follow it in the booking.`,
};

export const ClaimTerms = () =>
  Object.entries(TERMS).map(([title, text]) => (
    <Stack key={title} gap={2}>
      <Heading level={3} type="strong">
        {title}
      </Heading>
      <Text quiet>{text}</Text>
    </Stack>
  ));
