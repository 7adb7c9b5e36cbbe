import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankCanvas, paste } from '../canvas.js';
import { Tiles } from './tiles.js';

test('a tile knows its darkest and its brightest dot', () => {
  const box = { left: 0, top: 0, width: 8, height: 8 };
  const marks = fc.array(fc.tuple(fc.nat(63), fc.nat(255)));
  fc.assert(
    fc.property(fc.nat(255), marks, (ground, dots) => {
      const data = new Uint8Array(64).fill(ground);
      for (const [at, tone] of dots) data[at] = tone;
      const tiles = new Tiles(paste(blankCanvas(box), { ...box, data }, box));
      expect([tiles.brightest[0], tiles.darkest(0)]).toEqual([
        Math.max(...data),
        Math.min(...data),
      ]);
    }),
    { seed: 64, numRuns: 500 },
  );
});
