const NETWORK_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
// PostgreSQL's classes for lost connections, exhausted resources and shutdowns, then Prisma's.
const DATABASE_CODE = /^(08...|53...|57P0.|P100[128]|P1017|P202[48]|P2037)$/;
const DRIVER_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Server has closed the connection|database system is|terminating connection|Can't reach database/;

// What Prisma's adapter throws bare, such as when a commit fails.
const ADAPTER_KINDS = [
  'ConnectionClosed',
  'DatabaseNotReachable',
  'SocketTimeout',
  'TooManyConnections',
];

/** True if the database was out of reach, so that the same call may work later. */
export const isConnectionFailure = (error) =>
  [error.code, error.cause?.code, error.meta?.code].some(
    (code) => NETWORK_CODE.test(code) || DATABASE_CODE.test(code),
  ) ||
  ADAPTER_KINDS.includes(error.cause?.kind) ||
  DRIVER_MESSAGE.test(error.message);

export const isUniqueViolation = (error) => error.code === 'P2002';
