import { Refusal } from '@faxwren/domain/refusal.js';
import { t } from 'i18next';
import { TIMEOUT_MS } from '../constants/timing';

/** An error whose message is written for people. */
export class AppError extends Error {
  constructor(code, message = t(`errors.${code}`), details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** The plain `{ code, message, details }` that screens get. A library's own words never show. */
export function describeError(error) {
  const isForPeople = error instanceof AppError || error instanceof Refusal;
  const { code, message, details } = isForPeople ? error : new AppError('unexpected');
  return { code, message, details };
}

export function withTimeout(promise, ms = TIMEOUT_MS) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new AppError('timeout')), ms);
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}
