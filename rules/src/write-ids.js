import { v5 } from 'uuid';

/**
 * The id of whatever a write with this Idempotency-Key makes. So the app can look
 * it up after a lost answer, without sending the write again. Stored drafts rely on it.
 */
export const writeIdOf = ({ memberId, method, path, key }) =>
  v5(`${memberId} ${method} ${path} ${key}`, v5.URL);
