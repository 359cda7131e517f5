const NETWORK_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
// PostgreSQL's classes for lost connections, exhausted resources, deadlines, shutdowns
// and a session that may not write, then Prisma's.
const DATABASE_CODE =
  /^(08...|53...|57014|57P0.|25006|25P03|P100[128]|P1017|P202[48]|P2037)$/;
const DRIVER_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Server has closed the connection|database system is|terminating connection|Can't reach database/;

// What Prisma's adapter throws bare, such as when a commit fails.
const ADAPTER_KINDS = [
  'ConnectionClosed',
  'DatabaseNotReachable',
  'SocketTimeout',
  'TooManyConnections',
];

// Prisma wraps the driver's error in one of two ways.
const driverCause = (error) => (error.meta?.driverAdapterError ?? error).cause;
const codesOf = (error) => [error.code, driverCause(error)?.code];

/** True if our disk or the database's had no room. */
export const isDiskFull = (error) =>
  codesOf(error).some((code) => code === 'ENOSPC' || code === '53100');

/** True if the database was out of reach, so that the same call may work later. */
export const isConnectionFailure = (error) =>
  codesOf(error).some(
    (code) => NETWORK_CODE.test(code) || DATABASE_CODE.test(code),
  ) ||
  ADAPTER_KINDS.includes(driverCause(error)?.kind) ||
  DRIVER_MESSAGE.test(error.message);

// Prisma's code for it, and PostgreSQL's own.
export const isUniqueViolation = (error) =>
  ['P2002', '23505'].includes(error.code);
