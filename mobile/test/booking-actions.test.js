import { chargesFor } from '@nearlend/rules/pricing';
import { DAY, HOUR } from '@nearlend/rules/time';
import { act, screen } from '@testing-library/react-native';
import { navigator } from '../src/services/navigator';
import { USER } from './support/fake-server';
import {
  CARD,
  fire,
  press,
  sees,
  settle,
  startApp,
} from './support/signed-in-app';

jest.useFakeTimers();

const fromNow = (time) => new Date(Date.now() + time).toISOString();

test('a borrower reports a no-show with a note, and can still confirm a late handover', async () => {
  let booking = {
    ...CARD,
    ...chargesFor(6000),
    id: 'booking',
    itemId: 'item',
    status: 'approved',
    party: 'borrower',
    start: fromNow(-3 * HOUR),
    end: fromNow(DAY),
    lender: USER,
    borrower: USER,
    // As an earlier release cached it, with nothing under `pending`.
    payment: { state: 'captured', captured: 6900, refunded: 0, paidOut: 0 },
    timeline: [],
    claims: [],
  };
  const changing = (changes) => () => (booking = { ...booking, ...changes });
  const calls = await startApp({
    routes: {
      'GET /bookings/booking': () => booking,
      'POST /bookings/booking/no-show': changing({
        noShowAt: fromNow(0),
        noShowBy: 'borrower',
      }),
      'POST /bookings/booking/handover': changing({
        noShowAt: null,
        borrowerHandoverAt: fromNow(0),
      }),
    },
  });
  const sent = () =>
    calls.filter(({ route }) => route.startsWith('POST /bookings'));
  await act(async () => navigator.navigate('BookingDetail', { id: 'booking' }));
  await settle();

  await press('Report a no-show');
  sees(/You get \$69.00 of \$69.00 back/);
  await fire(
    screen.getByLabelText('What happened?'),
    'changeText',
    'Nobody came.',
  );
  await press('Send report');
  sees(/^You reported a no-show/);
  expect(JSON.parse(sent()[0].data)).toEqual({ note: 'Nobody came.' });

  await press('Confirm handover');
  expect(sent()).toHaveLength(1);
  await press('Yes, I have it');
  sees(/^You have confirmed the handover/);
});
