import fc from 'fast-check';
import { expect, test } from 'vitest';
import { enlarge } from './enlarge.js';

test('at three times the size, each dot keeps its tone at its own middle', () => {
  const side = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.uint8Array({ minLength: 36, maxLength: 36 }),
      (width, height, tones) => {
        const data = tones.slice(0, width * height);
        const large = enlarge({ data, width, height }, { width: 3 * width, height: 3 * height });
        const middleOf = (at) =>
          (3 * Math.floor(at / width) + 1) * 3 * width + 3 * (at % width) + 1;
        expect(data.map((_, at) => large.data[middleOf(at)])).toEqual(data);
      },
    ),
    { seed: 3, numRuns: 50 },
  );
});
