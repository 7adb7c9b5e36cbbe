import { createHash, randomBytes } from 'node:crypto';

export const newId = () => randomBytes(12).toString('hex');

/** The same parts always give the same id, which makes a repeated write a no-op. */
export const derivedId = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
