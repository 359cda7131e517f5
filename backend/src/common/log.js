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
