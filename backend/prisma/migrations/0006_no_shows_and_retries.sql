ALTER TABLE bookings
  ADD approval_pending boolean NOT NULL DEFAULT false,
  ADD charge_failed_at timestamptz,
  ADD resent_at timestamptz,
  ADD no_show_at timestamptz,
  ADD no_show_by text,
  ADD disputed_at timestamptz,
  ADD dispute_closed_at timestamptz,
  ADD not_back_at timestamptz,
  ADD not_returned_upheld boolean NOT NULL DEFAULT false;
CREATE INDEX bookings_in_dispute ON bookings (disputed_at, id)
  WHERE disputed_at IS NOT NULL AND dispute_closed_at IS NULL;
CREATE INDEX bookings_once_disputed ON bookings (dispute_closed_at DESC, id DESC) WHERE dispute_closed_at IS NOT NULL;

CREATE INDEX claims_closed ON claims (closed_at DESC, id DESC) WHERE closed_at IS NOT NULL;

-- Which of the agents' queues a notice leads to.
ALTER TABLE notices ADD queue text;

-- A booking can change its card, so each move names the card or the hold that it is for.
ALTER TABLE pending_moves
  ADD payment_method text,
  ADD payment_intent_id text,
  ADD failures integer NOT NULL DEFAULT 0,
  ADD stuck_at timestamptz,
  DROP CONSTRAINT pending_moves_booking_id_kind_key,
  ADD UNIQUE (booking_id, kind, payment_intent_id);
UPDATE pending_moves move
SET payment_method = booking.payment_method, payment_intent_id = booking.payment_intent_id
FROM bookings booking WHERE booking.id = move.booking_id;
ALTER TABLE pending_moves ALTER payment_method SET NOT NULL;

UPDATE bookings SET approval_pending = true
WHERE id IN (SELECT booking_id FROM pending_moves WHERE kind = 'capture');

UPDATE bookings SET not_returned_upheld = true
WHERE id IN (SELECT booking_id FROM claims WHERE type = 'not_returned' AND status = 'resolved');

-- "Not back yet" comes before whichever deadline these had.
UPDATE bookings SET deadline_at = end_at + interval '24 hours' WHERE status = 'return_pending';
