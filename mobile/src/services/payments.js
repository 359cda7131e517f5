import { defineCheck } from '@nearlend/rules/checks';
import { TestCard } from '@nearlend/rules/vocabulary';
import { bookingCalls } from '../api/bookings';

/*
 * The app's payments interface. A card becomes a token on the device, so its
 * number never reaches the server. This local version knows only test cards.
 */

export const TEST_CARDS = [
  { number: '4242 4242 4242 4242', token: TestCard.CARD_OK, label: 'Succeeds' },
  {
    number: '4000 0000 0000 0002',
    token: TestCard.CARD_DECLINED,
    label: 'Is declined',
  },
  {
    number: '4000 0000 0000 0341',
    token: TestCard.CARD_CAPTURE_FAILS,
    label: 'Fails at approval',
  },
];

const digitsOf = (text) => text.normalize('NFKC').replace(/[\s-]/g, '');

/** A field check whose value is the card's token. */
export const cardToken = defineCheck({ type: 'string' }, (typed) => {
  if (!typed) return { error: 'Enter a card number.' };
  const card = TEST_CARDS.find(
    ({ number }) => digitsOf(number) === digitsOf(typed),
  );
  return card
    ? { value: card.token }
    : { error: 'Payments are in test mode. Use one of the test cards.' };
});

const { requestItem, actOnBooking } = bookingCalls.endpoints;

/** Requesting an item authorizes the card. */
export const authorize = (request) => (dispatch) =>
  dispatch(requestItem.initiate(request)).unwrap();

/** The server captures, releases or refunds as part of the booking's action. */
export const settle = (action) => (dispatch) =>
  dispatch(actOnBooking.initiate(action)).unwrap();
