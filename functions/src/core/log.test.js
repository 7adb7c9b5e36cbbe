import { expect, test } from 'vitest';
import { createLog } from './log.js';

function logged(fields) {
  const entries = [];
  createLog({ write: (entry) => entries.push(entry) }).error('test.failed', fields);
  return entries[0];
}

test('an error is logged by its kind and frames, with no name or number from it', () => {
  const cause = Object.assign(new Error('550 okafor@clinic.test'), { code: '+12025550143' });
  const error = new TypeError('No chart for Maria Okafor\n    at Okafor 202-555-0143:1:1', {
    cause,
  });

  const entry = logged({ error: Object.assign(error, { code: 'ECONNRESET', to: '+12025550143' }) });

  expect(JSON.stringify(entry)).not.toMatch(/okafor|0143/i);
  expect(entry.error).toMatchObject({
    name: 'TypeError',
    code: 'ECONNRESET',
    cause: { name: 'Error' },
  });
  expect(entry.error.frames[0]).toContain('log.test.js');
});

test('only listed fields are logged', () => {
  expect(logged({ faxId: 'a1', count: 2, to: '+12025550143', status: 'Okafor' })).toEqual({
    severity: 'ERROR',
    message: 'test.failed',
    faxId: 'a1',
    count: 2,
  });
});
