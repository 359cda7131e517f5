/** Bookings whose ledger does not balance, or disagrees with the provider's own books. */
export const UNBALANCED_BOOKINGS = `
  SELECT * FROM (
    SELECT booking.id, booking.status, booking.holding, booking.total, intent.state, intent.refunded, intent.paid_out,
           coalesce(sum(entry.amount) FILTER (WHERE kind = 'capture'), 0) AS captured,
           coalesce(sum(entry.amount) FILTER (WHERE kind = 'release'), 0) AS released,
           coalesce(sum(entry.amount) FILTER (WHERE kind = 'refund'), 0) AS refund,
           coalesce(sum(entry.amount) FILTER (WHERE kind = 'payout'), 0) AS payout,
           coalesce(sum(entry.amount) FILTER (WHERE kind = 'keep'), 0) AS kept
    FROM bookings booking
    LEFT JOIN local_intents intent ON intent.id = booking.payment_intent_id
    LEFT JOIN ledger_entries entry ON entry.payment_intent_id = booking.payment_intent_id
    GROUP BY booking.id, intent.id
  ) books
  WHERE (
    refund = refunded AND payout = paid_out
    AND captured = CASE state WHEN 'captured' THEN total ELSE 0 END
    AND released = CASE state WHEN 'released' THEN total ELSE 0 END
    AND (state = 'authorized') = (status = 'requested')
    AND refund + payout + kept = CASE WHEN holding THEN 0 ELSE captured END
  ) IS NOT TRUE`;

/** Holds and charges at the provider that belong to no booking. */
export const STRAY_HOLDS = `
  SELECT id FROM local_intents intent
  WHERE state <> 'released' AND NOT EXISTS (SELECT FROM bookings WHERE payment_intent_id = intent.id)`;

/** Lenders whose sums of earnings differ from the ledger's payouts. */
export const WRONG_EARNINGS = `
  SELECT lender_id FROM (
    SELECT lender_id, amount AS by_month, amount AS by_item FROM ledger_entries JOIN bookings ON bookings.id = booking_id WHERE kind = 'payout'
    UNION ALL SELECT lender_id, -paid, 0 FROM earned_by_month
    UNION ALL SELECT lender_id, 0, -paid FROM earned_by_item
  ) sums GROUP BY lender_id HAVING sum(by_month) <> 0 OR sum(by_item) <> 0`;
