import pino from 'pino';

export const LOG = Symbol('log');

// Database errors carry the values of the failed row in extra fields, so only these are kept.
const describeError = ({ name, message, code, stack }) => ({
  name,
  message,
  code,
  stack,
});

const MOST_UNWRITTEN_BYTES = 2 ** 20;

/** Standard output may be a file on a full disk. Its lines then wait, up to a limit, and the server goes on. */
const standardOutput = () =>
  pino
    .destination({ maxLength: MOST_UNWRITTEN_BYTES })
    .on('error', () => {})
    .on('drop', function tryAgain() {
      this.write('');
    });

export const createLog = (settings, destination = standardOutput()) =>
  pino(
    {
      level: settings.logLevel,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    destination,
  );

/** Logs the route's pattern, never the URL, which may hold a position or a token. */
export const logRequests = (log) => (request, response, next) => {
  const started = performance.now();
  response.on('finish', () => {
    if (!request.route) return;
    const ms = Math.round(performance.now() - started);
    // Reads that went well would drown everything else.
    const routine = request.method === 'GET' && response.statusCode < 400;
    log[routine ? 'debug' : 'info']({
      method: request.method,
      route: request.route.path,
      status: response.statusCode,
      ms,
    });
  });
  next();
};
