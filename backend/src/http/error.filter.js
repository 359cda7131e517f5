import { REFUSALS } from '@nearlend/rules/refusals';
import { Catch, Dependencies, HttpException } from '@nestjs/common';
import { LOG } from '../common/log.js';
import { Refusal } from '../common/refusal.js';
import { isConnectionFailure, isDiskFull } from '../database/failures.js';

function classify(error) {
  const fault = error instanceof Refusal ? error.cause : error;
  if (fault && isDiskFull(fault))
    return new Refusal(REFUSALS.DISK_FULL, {}, fault);
  if (error instanceof Refusal) return error;
  // What Express and Nest refuse before a route runs.
  if (error instanceof HttpException || error.expose) {
    if (error.status === 404) return new Refusal(REFUSALS.NOT_FOUND);
    if (error.status === 413) return new Refusal(REFUSALS.TOO_LARGE);
    if (error.status < 500) {
      return new Refusal(REFUSALS.INVALID_INPUT, {
        message: 'The request’s address or JSON body cannot be read.',
      });
    }
  }
  return new Refusal(
    isConnectionFailure(error) ? REFUSALS.UNAVAILABLE : REFUSALS.SERVER_FAULT,
    {},
    error,
  );
}

/** Turns anything thrown into a refusal that is safe to show, and logs our own faults. */
export function asRefusal(error, log) {
  const refusal = classify(error);
  // A shortage of space is logged once, where it is found. A line for each refusal would add to it.
  const foreseen = refusal.code === REFUSALS.DISK_FULL.code && !refusal.cause;
  if (refusal.status >= 500 && !foreseen)
    log.error({ err: refusal.cause ?? refusal }, refusal.code);
  return refusal;
}

@Catch()
@Dependencies(LOG)
export class ErrorFilter {
  constructor(log) {
    this.log = log;
  }

  catch(error, host) {
    const { status, body } = asRefusal(error, this.log);
    const response = host.switchToHttp().getResponse();
    if (body.retryAfterSeconds)
      response.set('Retry-After', body.retryAfterSeconds);
    response.status(status).json(body);
  }
}
