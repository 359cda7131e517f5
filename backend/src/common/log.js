import pino from 'pino';

export const LOG = Symbol('log');

// Database errors carry the values of the failed row in extra fields, so only these are kept.
const describeError = ({ name, message, code, stack }) => ({
  name,
  message,
  code,
  stack,
});

export const createLog = (settings, destination) =>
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
