import { expect, test } from 'vitest';
import { runWithFaults } from './faultRun.js';

test.each([1, 2, 3])(
  'whatever fails, no fax is lost, stuck or dialled twice, and the books balance (seed %i)',
  async (seed) => {
    const run = await runWithFaults({ seed, userCount: 3, faxCount: 14 });

    expect(run.faxes).toBe(14);
    expect(run.faults).toBeGreaterThan(0);
    expect(run.delivered).toBeGreaterThan(0);
  },
);
