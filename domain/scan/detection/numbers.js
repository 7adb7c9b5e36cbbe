/** Squashes a value to between -1 and 1; `half` gives 0.5. */
export const soften = (value, half) => value / ((value < 0 ? -value : value) + half);

/** How far from the middle of three evenly spaced values the top of their parabola lies. */
export const peakShift = (before, peak, after) =>
  (after - before) / (2 * (2 * peak - before - after)) || 0;

export const cosineOf = (degrees) => Math.cos((degrees * Math.PI) / 180);
