import { DAY, HOUR, MINUTE } from '@nearlend/rules/time';
import fc from 'fast-check';

/* The steps that the model test plays: a request, a jump of the clock, or actions at the same time. */

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const failure = weighted(
  [6, fc.constant(null)],
  [1, fc.constantFrom('before', 'after')],
);
const card = weighted(
  [3, fc.constant('card_ok')],
  [1, fc.constantFrom('card_declined', 'card_capture_fails')],
);
const member = weighted(
  [9, fc.constantFrom('lender', 'borrower')],
  [1, fc.constant('stranger')],
);
const acting = weighted(
  [
    12,
    fc.record({
      actor: member,
      action: weighted(
        [3, fc.constantFrom('approve', 'handover', 'return')],
        [3, fc.constantFrom('no-show', 'no-show/agree', 'no-show/object')],
        [2, fc.constantFrom('deny', 'cancel', 'cancel')],
      ),
    }),
  ],
  [
    2,
    fc.record({
      actor: fc.constant('borrower'),
      action: fc.constant('resend'),
      body: fc.record({ paymentMethod: card }),
    }),
  ],
  [
    2,
    fc.record({
      outcome: fc.constantFrom('refund_all', 'late_cancel', 'handed_over'),
    }),
  ],
  [1, fc.record({ pin: fc.record({ lat: fc.nat(80), lng: fc.nat(80) }) })],
);
export const step = weighted(
  [1, fc.record({ card, failure })],
  [
    8,
    fc.record({
      together: fc.array(acting, { minLength: 1, maxLength: 3 }),
      failure,
    }),
  ],
  [
    3,
    fc.record({
      jump: fc.constantFrom(MINUTE, 4 * HOUR, DAY, 2 * DAY),
      timers: fc.boolean(),
      failure,
    }),
  ],
);

// Random steps alone seldom get far, so each run begins with one of these.
const by = (actor, action) => ({ together: [{ actor, action }] });
const REQUESTED = [{ card: 'card_ok' }];
const APPROVED = [...REQUESTED, by('lender', 'approve')];
const UNCOLLECTED = [...APPROVED, { jump: 32 * HOUR }];
const LENDER_CONFIRMED = [...APPROVED, { jump: DAY }, by('lender', 'handover')];
const RESEND = {
  actor: 'borrower',
  action: 'resend',
  body: { paymentMethod: 'card_ok' },
};
const REMOVAL = { together: [{ removal: true }] };
// Each has its steps, then some next steps that are always tried as well.
export const OPENINGS = {
  'a request': [
    REQUESTED,
    { ...by('lender', 'approve'), failure: 'after' },
    by('lender', 'deny'),
    REMOVAL,
    by('borrower', 'cancel'),
  ],
  'a failed charge': [
    [{ card: 'card_capture_fails' }, by('lender', 'approve')],
    { together: [RESEND] },
  ],
  'an approval': [
    APPROVED,
    by('lender', 'cancel'),
    REMOVAL,
    { together: [{ pin: { lat: 1, lng: 1 } }] },
  ],
  'the lender’s confirmation': [LENDER_CONFIRMED, by('borrower', 'cancel')],
  'a handover': [
    [...LENDER_CONFIRMED, by('borrower', 'handover'), { jump: DAY }],
    by('lender', 'return'),
  ],
  'an early offer': [
    [
      ...LENDER_CONFIRMED,
      by('borrower', 'handover'),
      by('borrower', 'return-early'),
    ],
    by('lender', 'return'),
  ],
  'the lender’s report': [
    [...UNCOLLECTED, by('lender', 'no-show')],
    by('borrower', 'no-show/agree'),
  ],
  'the borrower’s report': [[...UNCOLLECTED, by('borrower', 'no-show')]],
  'a dispute': [
    [...UNCOLLECTED, by('lender', 'no-show'), by('borrower', 'no-show/object')],
    { together: [{ outcome: 'refund_all' }] },
    { together: [{ outcome: 'late_cancel' }] },
  ],
};
