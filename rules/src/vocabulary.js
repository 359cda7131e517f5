const enumOf = (...values) =>
  Object.freeze(Object.fromEntries(values.map((v) => [v.toUpperCase(), v])));

export const Category = enumOf(
  'tools',
  'vehicles',
  'water',
  'outdoor',
  'electronics',
  'party',
  'home',
  'other',
);
export const PriceUnit = enumOf('hour', 'day', 'month');
export const ItemStatus = enumOf('active', 'paused', 'deleted');
export const Role = enumOf('member', 'agent');
export const PhotoPurpose = enumOf('item', 'profile', 'chat', 'claim');
export const Party = enumOf('borrower', 'lender');
export const BookingSide = enumOf('borrowing', 'lending');
export const BookingStatus = enumOf(
  'requested',
  'approved',
  'active',
  'return_pending',
  'completed',
  'denied',
  'expired',
  'cancelled',
);
export const BookingAction = enumOf(
  'approve',
  'deny',
  'cancel',
  'handover',
  'return',
);
export const MoneyMove = enumOf(
  'authorize',
  'capture',
  'release',
  'refund',
  'payout',
  'keep',
);
export const PaymentState = enumOf(
  'authorized',
  'captured',
  'released',
  'refunded',
  'partly_refunded',
);
export const TestCard = enumOf(
  'card_ok',
  'card_declined',
  'card_capture_fails',
);
export const ClaimType = enumOf('damaged', 'missing_parts', 'not_returned');
export const ClaimSeverity = enumOf('high', 'medium', 'low');
export const ClaimStatus = enumOf('open', 'in_review', 'resolved', 'rejected');

export const SocketEvent = Object.freeze({
  SEND: 'message:send',
  NEW: 'message:new',
  READ: 'read',
  NOTICE: 'notice',
});
