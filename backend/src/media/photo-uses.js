/** An SQL condition: nothing uses the row of `photos` that is named `photo`. */
export const IS_UNUSED = `
  NOT EXISTS (SELECT FROM item_photos WHERE photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM users WHERE photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM bookings WHERE cover_photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM messages WHERE photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM claim_photos WHERE photo_id = photo.id)`;
