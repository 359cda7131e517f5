-- The bytes of both stored sizes. Earlier photos are measured at their owner's next upload.
ALTER TABLE photos ADD COLUMN bytes integer;
CREATE INDEX photos_by_owner ON photos (owner_id, bytes);
