-- What time alone will do to a booking, so that a query needs none of the rules.
ALTER TABLE bookings ADD frees_at timestamptz, ADD late_from timestamptz;

UPDATE bookings SET frees_at = deadline_at WHERE status = 'requested';

UPDATE bookings SET frees_at = coalesce(no_show_at + interval '48 hours', end_at)
WHERE status = 'approved' AND coalesce(borrower_handover_at, lender_handover_at, disputed_at) IS NULL;

UPDATE bookings SET
  late_from = greatest(end_at + interval '24 hours', borrower_handover_at, lender_handover_at, dispute_closed_at),
  frees_at = CASE open_claims WHEN 0 THEN greatest(
    greatest(end_at, borrower_handover_at, lender_handover_at, dispute_closed_at) + interval '168 hours 1 millisecond',
    claim_closed_at) END
WHERE holding AND (borrower_handover_at IS NOT NULL OR status IN ('active', 'return_pending'));

DROP INDEX bookings_by_borrower, bookings_by_lender;
CREATE INDEX bookings_by_borrower ON bookings (borrower_id, status, created_at DESC, id DESC);
CREATE INDEX bookings_by_lender ON bookings (lender_id, status, created_at DESC, id DESC);
