import { Refusal } from '@faxwren/domain/refusal.js';

export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal('invalid_request', path.length ? `${path.join('.')}: ${message}` : message);
}
