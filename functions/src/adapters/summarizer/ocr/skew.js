const MAX_DEGREES = 6;
const STEP_DEGREES = 0.1;
const BAND = 3;

/** How closely the feet of the letters share lines that slope by this much. */
function alignment(letters, degrees) {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const feetByBand = new Map();
  let score = 0;
  for (const { left, top, width, height } of letters) {
    const band = Math.round((top + height - slope * (left + width / 2)) / BAND);
    const feet = feetByBand.get(band) ?? 0;
    feetByBand.set(band, feet + 1);
    score += feet;
  }
  return score;
}

/** The clockwise tilt, in degrees, of a page that went through the feeder askew. */
export function skewOf(letters) {
  let best = { degrees: 0, score: alignment(letters, 0) };
  for (let degrees = -MAX_DEGREES; degrees <= MAX_DEGREES; degrees += STEP_DEGREES) {
    const score = alignment(letters, degrees);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}
