import fc from 'fast-check';
import { cancelSplit, chargesFor } from '../src/pricing.js';
import { DAY } from '../src/time.js';

test('a cancellation shares out exactly the total, and only the borrower’s late one refunds half', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.constantFrom('borrower', 'lender'),
      fc.constantFrom(1, DAY, DAY + 1),
      (subtotal, party, ahead) => {
        const booking = { ...chargesFor(subtotal), start: ahead };
        const { refund, payout, keep } = cancelSplit(booking, party, 0);
        const late = party === 'borrower' && ahead <= DAY;
        expect(refund).toBe(
          late ? Math.ceil(booking.total / 2) : booking.total,
        );
        expect(refund + payout + keep).toBe(booking.total);
        expect(Math.min(payout, keep)).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});
