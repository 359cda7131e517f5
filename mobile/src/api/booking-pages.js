import { LIMITS } from '@nearlend/rules/limits';
import { BookingOrder, BookingSide, Party } from '@nearlend/rules/vocabulary';

const PARTY_ON = {
  [BookingSide.BORROWING]: Party.BORROWER,
  [BookingSide.LENDING]: Party.LENDER,
};

const list = (params) => ({
  url: '/bookings',
  params: { order: BookingOrder.STATUS, ...params },
});

let gathering = null;
let allFitOnePage = true;

/** The first page of both sides together, if both ask for it in the same tick. */
async function sharedPage(send) {
  const batch = (gathering ??= { askers: 0 });
  batch.askers += 1;
  await Promise.resolve();
  gathering = null;
  if (batch.askers === 1) return undefined;
  return (batch.answer ??= send(list({ limit: LIMITS.pageSizeMax })));
}

/** One page of a side's bookings. The sides mostly load together, and one call then serves both. */
export async function readBookings(side, cursor, send) {
  const shared = !cursor && allFitOnePage && (await sharedPage(send));
  if (shared?.error) return shared;
  if (shared) allFitOnePage = !shared.data.nextCursor;
  if (!shared || !allFitOnePage)
    return send(list({ side, cursor: cursor || undefined }));

  const items = shared.data.items.filter(
    ({ party }) => party === PARTY_ON[side],
  );
  return { data: { items, nextCursor: null } };
}
