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
export const Wear = enumOf('new', 'like_new', 'good', 'fair', 'worn');
/** What My items can be narrowed to. */
export const ShelfFilter = enumOf('active', 'paused', 'requested', 'out');
export const Role = enumOf('member', 'agent');
export const PhotoPurpose = enumOf('item', 'profile', 'chat', 'claim');
export const Party = enumOf('borrower', 'lender');
export const BookingSide = enumOf('borrowing', 'lending');
export const BookingOrder = enumOf('newest', 'status');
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
/** Each is the end of its route. */
export const BookingAction = Object.freeze({
  ...enumOf('approve', 'deny', 'resend', 'cancel', 'handover', 'return'),
  RETURN_EARLY: 'return-early',
  NO_SHOW: 'no-show',
  AGREE: 'no-show/agree',
  OBJECT: 'no-show/object',
});
export const DisputeOutcome = enumOf(
  'refund_all',
  'late_cancel',
  'handed_over',
);
export const AgentQueue = enumOf('claims', 'reports', 'disputes', 'payments');
export const QueueState = enumOf('open', 'closed');
export const ReportKind = enumOf('item', 'member', 'review', 'chat');
export const Moderation = enumOf(
  'dismiss',
  'remove_item',
  'remove_review',
  'suspend',
  'restore',
);
export const Channel = enumOf('email', 'phone');
/** Where a one-time code went. */
export const Destination = enumOf('email', 'phone', 'log');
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
  PAYMENT: 'payment',
});
