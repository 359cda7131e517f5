import { oneOf, optional } from './checks.js';
import { REQUEST_FIELDS } from './fields.js';
import { DisputeOutcome, QueueState } from './vocabulary.js';

export const RESEND_FIELDS = { paymentMethod: REQUEST_FIELDS.paymentMethod };

/** A note joins the timeline, where both parties and any agent read it. */
export const NOTE_FIELDS = { note: REQUEST_FIELDS.message };

export const RULING_FIELDS = {
  outcome: oneOf('an outcome', DisputeOutcome),
  ...NOTE_FIELDS,
};

export const QUEUE_FIELDS = { state: optional(oneOf('a state', QueueState)) };
