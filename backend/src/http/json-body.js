import { REFUSALS } from '@nearlend/rules/refusals';
import express from 'express';
import isPlainObject from 'lodash/isPlainObject.js';
import { Refusal } from '../common/refusal.js';

export const MAX_BODY_BYTES = 100 * 1024;
const MAX_NESTING = 8;

const nestsPast = (value, levels) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some((child) => nestsPast(child, levels - 1)));

export function checkShape(body) {
  const refusal = (message) => new Refusal(REFUSALS.INVALID_INPUT, { message });
  if (body !== undefined && !isPlainObject(body))
    throw refusal('Send a JSON object.');
  if (nestsPast(body, MAX_NESTING))
    throw refusal(`The body nests more than ${MAX_NESTING} levels deep.`);
}

// A body with a missing or wrong Content-Type is read as JSON too, rather than as empty.
const isNotMultipart = (request) => !request.is('multipart');

export const jsonBody = [
  express.json({ limit: MAX_BODY_BYTES, type: isNotMultipart }),
  (request, response, next) => {
    checkShape(request.body);
    next();
  },
];
