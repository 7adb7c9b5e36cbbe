import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE } from './time.js';

const MAX_AGE = 5 * MINUTE;

export const unixSeconds = (date) => Math.floor(date.getTime() / 1000);

/** The hex HMAC-SHA256 of `timestamp.body`. */
export const sign = (secret, timestamp, body) =>
  createHmac('sha256', secret).update(`${timestamp}.`).update(body).digest('hex');

export function isFreshlySigned(secret, { timestamp, signature = '', body }, now) {
  const expected = Buffer.from(sign(secret, timestamp, body));
  const given = Buffer.from(signature);
  const isFresh = Math.abs(unixSeconds(now) - Number(timestamp)) <= MAX_AGE;
  return isFresh && given.length === expected.length && timingSafeEqual(given, expected);
}
