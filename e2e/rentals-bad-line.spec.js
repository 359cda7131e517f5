import { HOUR } from '@nearlend/rules/time';
import { act, rental } from '../testing/factories.js';
import { test } from './support/desk.js';
import { expect } from './support/fixtures.js';
import { doubleTap } from './support/taps.js';

// Each brings a new booking to where the action is open, and gives the path of its screen.
const booked =
  (status, request, ...steps) =>
  async (pair) => {
    const { booking } = await rental(pair, status, {
      request: { startsIn: 3 * HOUR, ...request },
    });
    let result;
    for (const step of steps) result = await step(booking, pair);
    return typeof result === 'string' ? result : `/bookings/${booking.id}`;
  };
const nobodyComes = ({ start }, { lender }) =>
  lender.server.clock.moveTo(Date.parse(start) + 2 * HOUR);
const by = (party, action) => (booking, pair) =>
  act(pair[party], booking, action);
const reported = (...more) =>
  booked('approved', {}, nobodyComes, by('lender', 'no-show'), ...more);
const claimed = booked('active', {}, async ({ id }, { lender }) => {
  const claim = await lender.post(`/api/bookings/${id}/claims`, {
    type: 'damaged',
    description: 'It leaks.',
  });
  return `/admin?claim=${claim.id}`;
});

const taps = (name) => (app) => app.tap(name);

/** `prepare` leads up to the control that `sends`, and `shows` is on the screen once it has worked. */
const ACTIONS = {
  approve: {
    who: 'lender',
    at: booked('requested'),
    sends: 'Approve',
    shows: 'Approved by you',
  },
  deny: {
    who: 'lender',
    at: booked('requested'),
    prepare: taps('Deny'),
    sends: 'Yes, deny',
    shows: 'Denied by you',
  },
  'send again': {
    who: 'borrower',
    at: booked(
      'requested',
      { paymentMethod: 'card_capture_fails' },
      ({ id }, { lender }) =>
        lender.send('POST', `/api/bookings/${id}/approve`),
    ),
    prepare: (app) => app.choose('Succeeds'),
    sends: /^Send again/,
    shows: 'Sent again with another card',
  },
  cancel: {
    who: 'borrower',
    at: booked('approved'),
    prepare: taps('Cancel booking'),
    sends: 'Yes, cancel',
    shows: 'Cancelled by you',
  },
  'confirm handover': {
    who: 'lender',
    at: booked('approved'),
    prepare: taps('Confirm handover'),
    sends: 'Yes, they have it',
    shows: 'Handover confirmed by you',
  },
  'confirm return': {
    who: 'lender',
    at: booked('return_pending'),
    prepare: taps('Confirm return'),
    sends: 'Yes, it is back',
    shows: 'Return confirmed by you',
  },
  'report a no-show': {
    who: 'borrower',
    at: booked('approved', {}, nobodyComes),
    prepare: taps('Report a no-show'),
    sends: 'Send report',
    shows: 'No-show reported by you',
  },
  agree: {
    who: 'borrower',
    at: reported(),
    prepare: taps('Agree'),
    sends: 'Yes, agree',
    shows: 'No-show agreed by you',
  },
  object: {
    who: 'borrower',
    at: reported(),
    prepare: taps('Object'),
    sends: 'Send objection',
    shows: 'No-show disputed by you',
  },
  'file a claim': {
    who: 'lender',
    at: booked('active', {}, ({ id }) => `/bookings/${id}/claim`),
    async prepare(app) {
      await app.choose('Damaged');
      await app.fill({ Description: 'It leaks.' });
    },
    sends: 'Send claim',
    shows: 'Response due by',
  },
  review: {
    who: 'borrower',
    at: booked('completed', {}, ({ id }) => `/bookings/${id}/review`),
    prepare: (app) => app.choose('4 stars'),
    sends: 'Post review',
    shows: 'Your review is posted',
  },
  'set severity': {
    who: 'agent',
    at: claimed,
    role: 'radio',
    sends: 'Low · 48 h',
    shows: /^SeverityLow$/,
  },
  reply: {
    who: 'agent',
    at: claimed,
    prepare: (app) => app.fill({ Reply: 'Please send a photo.' }),
    sends: 'Send reply',
    shows: /^Lender services$/,
  },
  resolve: {
    who: 'agent',
    at: claimed,
    async prepare(app) {
      await app.fill({ Outcome: 'Covered.' });
      await app.tap('Resolve');
    },
    sends: 'Yes, resolve',
    shows: 'Outcome: resolved',
  },
  settle: {
    who: 'agent',
    at: reported(
      by('borrower', 'no-show/object'),
      ({ id }) => `/admin?queue=disputes&booking=${id}`,
    ),
    async prepare(app) {
      await app.choose(/^Late cancel/);
      await app.tap('Settle');
    },
    sends: 'Yes, settle',
    shows: 'Settled as a late cancel',
  },
};

const OUTSIDE_THE_APP = '/api/health';
const WRITE = /^(POST|PATCH) .api.(bookings|agent)/;

async function untilCutThenBack(app, control, fault) {
  const cut = app.line[fault](WRITE, { thenCut: true });
  await control.click();
  await cut;
  await app.sees(/^Offline$/);
  app.line.restore();
}

/** Each uses the control on a line that is bad in one way. */
const LINES = {
  async 'tapped twice on a slow line'(app, control) {
    app.line.delay(400);
    await doubleTap(control);
  },
  'with its answer lost': (app, control) =>
    untilCutThenBack(app, control, 'loseAnswer'),
  async 'dropped, and then sent again'(app, control, prepare) {
    await untilCutThenBack(app, control, 'drop');
    await app.sees('this did not go through');
    if (!(await control.isVisible())) await prepare(app);
    await control.click();
  },
};

async function tryOnEveryLine(
  { at, prepare, role = 'button', sends, shows },
  member,
  { open, ...pair },
) {
  const app = await open(member, OUTSIDE_THE_APP);
  for (const [name, useControl] of Object.entries(LINES)) {
    await test.step(name, async () => {
      // An open app would store the booking half made, and start from that.
      await app.page.goto(OUTSIDE_THE_APP);
      await app.page.goto(await at(pair));
      await prepare?.(app);
      await useControl(app, app.role(role, sends), prepare);
      await expect(app.text(shows)).toHaveCount(1);
      await app.seesNo(/did not go through|moved on|already|may or may not/);
      await expect(app.page.getByRole('dialog')).toHaveCount(0);
      app.line.restore();
    });
  }
}

for (const [name, action] of Object.entries(ACTIONS)) {
  const title = `${name} happens once, and shows, on a bad line`;
  if (action.who === 'agent')
    test(title, ({ open, lender, borrower, agent }) =>
      tryOnEveryLine(action, agent, { open, lender, borrower }),
    );
  else
    test(title, ({ open, lender, borrower }) =>
      tryOnEveryLine(action, { lender, borrower }[action.who], {
        open,
        lender,
        borrower,
      }),
    );
}
