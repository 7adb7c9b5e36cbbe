import fc from 'fast-check';
import { expect, test } from 'vitest';
import { followPage, moveCorner } from './corners.js';
import { WHOLE_PHOTO, isConvex } from './geometry.js';

const shifted = (by) => WHOLE_PHOTO.map(({ x, y }) => ({ x: x + by, y }));

test('no run of drags makes the corners cross', () => {
  const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const drags = fc.array(fc.tuple(fc.nat(3), fc.record({ x: fraction, y: fraction })), {
    minLength: 10,
  });
  fc.assert(
    fc.property(drags, (run) =>
      isConvex(run.reduce((corners, drag) => moveCorner(corners, ...drag), WHOLE_PHOTO)),
    ),
    { seed: 1 },
  );
});

test('a corner follows the finger, and stops short of the diagonal', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: 0.25, y: 0.25 })[0]).toEqual({ x: 0.25, y: 0.25 });
  expect(moveCorner(WHOLE_PHOTO, 0, { x: 0.9, y: 0.9 })[0].x).toBeCloseTo(0.45, 1);
});

test('the live outline ignores a tremor and follows a move', () => {
  const outline = followPage(null, WHOLE_PHOTO);
  expect(followPage(outline, shifted(0.005)).corners).toEqual(WHOLE_PHOTO);
  expect(followPage(outline, shifted(0.05)).corners).toEqual(shifted(0.05));
});

test('it outlasts one missed frame, but not two', () => {
  const missedOnce = followPage(followPage(null, WHOLE_PHOTO), null);
  expect(missedOnce.corners).toEqual(WHOLE_PHOTO);
  expect(followPage(missedOnce, null)).toBeNull();
});
