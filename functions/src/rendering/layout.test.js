import fc from 'fast-check';
import { expect, test } from 'vitest';
import { turned } from './boxes.js';
import { FAX_DPI, FAX_WIDTH, HEADER_ROWS, placePage } from './layout.js';

const paper = (width, height) => ({ width, height, isSized: true });

test.each([
  ['Letter', paper(8.5, 11), 11, 0],
  ['A4', paper(8.27, 11.69), 11.69, 0],
  ['legal', paper(8.5, 14), 14, 0],
  ['landscape legal', paper(14, 8.5), 14, 270],
  ['a card', paper(3.4, 2.1), 11, 0],
  ['a landscape photo', { width: 4000, height: 3000 }, 11, 0],
  ['a landscape scan', { width: 2200, height: 1700, isPaper: true }, 11, 270],
  ['a long screenshot', { width: 1000, height: 6000 }, 24, 0],
])('%s gets its sheet and its turn', (_, page, inches, rotation) => {
  const { rows, box } = placePage(page);
  expect((HEADER_ROWS + rows) / FAX_DPI.y).toBeCloseTo(inches, 2);
  expect(box.rotation).toBe(rotation);
});

test('any page lies whole on its sheet, in its own proportions', () => {
  const side = fc.double({ min: 0.05, max: 200, noNaN: true });
  const pages = fc.record({
    width: side,
    height: side,
    isSized: fc.boolean(),
    isPaper: fc.boolean(),
  });
  fc.assert(
    fc.property(pages, fc.constantFrom(0, 90, 180, 270), (page, rotation) => {
      const { rows, box } = placePage(page, rotation);
      expect(box.left).toBeGreaterThanOrEqual(0);
      expect(box.left + box.width).toBeLessThanOrEqual(FAX_WIDTH);
      expect(box.top + box.height).toBeLessThanOrEqual(rows);

      const { width, height } = turned(page, box.rotation);
      const shape = (width * FAX_DPI.x) / (height * FAX_DPI.y);
      expect(Math.abs(box.width - shape * box.height)).toBeLessThanOrEqual(1 + shape);
    }),
    { seed: 196, numRuns: 500 },
  );
});
