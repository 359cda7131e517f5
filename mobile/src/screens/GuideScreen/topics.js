import {
  ANSWER_WITHIN,
  NO_SHOW_ANSWER_HOURS,
  NO_SHOW_OPENS_AFTER,
  REVIEW_WINDOW,
  WAIT_AFTER_DENIAL,
} from '@nearlend/rules/booking-flow';
import { percentInWords, spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import {
  FEE_PERCENT,
  LATE_CANCEL_HOURS,
  LATE_CANCEL_PERCENT,
} from '@nearlend/rules/pricing';

export const TOPICS = {
  Renting: [
    `Request an item for ${spanInWords(LIMITS.rentalMin)} to ${spanInWords(LIMITS.rentalMax)}. The lender has ${spanInWords(ANSWER_WITHIN)} to answer, and your card is charged only if they approve. After a denial, you can ask for the same dates again in ${spanInWords(WAIT_AFTER_DENIAL)}.`,
    'Approval opens the chat and shows the exact spot. You both confirm the handover, and the lender confirms the return.',
    `You can return an item early, with no refund. Afterwards, each of you has ${spanInWords(REVIEW_WINDOW)} to leave a review.`,
  ],
  Fees: [
    `A borrower pays the price, plus a ${FEE_PERCENT.service}% service fee and ${FEE_PERCENT.insurance}% for insurance.`,
    `A lender gets the price less ${FEE_PERCENT.lender}%, once the return is confirmed.`,
  ],
  Cancelling: [
    `A borrower who cancels more than ${LATE_CANCEL_HOURS} hours before the start gets everything back, and after that ${percentInWords(LATE_CANCEL_PERCENT.refund)}. If the lender cancels, the borrower always gets everything back.`,
    `If the other person does not come, you can report it from ${spanInWords(NO_SHOW_OPENS_AFTER)} after the start. They have ${NO_SHOW_ANSWER_HOURS} hours to object.`,
  ],
  'Staying safe': [
    'Pay only in the app, and never tell anyone a code.',
    'You can report an item, a member, a review or a chat to lender services, and block a member from their page.',
  ],
};
