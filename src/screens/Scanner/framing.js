import { WHOLE_PHOTO } from '@faxwren/domain/scan/geometry.js';

// A frame is where a picture lies in a view, in points: { left, top, width, height }.

/** The frame of a picture that fills the view and is cropped by it, as the camera's preview is. */
export function coveringFrame(picture, view) {
  const scale = Math.max(view.width / picture.width, view.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { left: (view.width - width) / 2, top: (view.height - height) / 2, width, height };
}

/** The least and greatest fractions that take in the photo and any corners outside it. */
export function reachOf(corners) {
  const extreme = (pick) => {
    const along = (axis) => pick(...[...WHOLE_PHOTO, ...corners].map((corner) => corner[axis]));
    return { x: along('x'), y: along('y') };
  };
  return { min: extreme(Math.min), max: extreme(Math.max) };
}

/** The largest frame that keeps all of `reach` at least `margin` inside the view. */
export function fittingFrame(picture, view, { min, max }, margin) {
  const scale = Math.min(
    (view.width - 2 * margin) / (picture.width * (max.x - min.x)),
    (view.height - 2 * margin) / (picture.height * (max.y - min.y)),
  );
  const [width, height] = [picture.width * scale, picture.height * scale];
  return {
    left: (view.width - width * (min.x + max.x)) / 2,
    top: (view.height - height * (min.y + max.y)) / 2,
    width,
    height,
  };
}

export const pointIn = (frame, { x, y }) => ({
  x: frame.left + x * frame.width,
  y: frame.top + y * frame.height,
});

/** An SVG path round the points. */
export function pathRound(points) {
  'worklet';
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}
