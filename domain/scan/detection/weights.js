// How much each cue, mostly from 0 to 1, adds to the log odds that an outline is the page.
// The numbers are fitted to generated scenes, not set by hand: docs/scanner.md says how.

export const WEIGHTS = {
  always: -9.4, // the odds before any cue

  edge: 2.1, // the sides run along edges
  crisp: 5.7, // and those are sharp
  gaps: -1.3, // a side has long stretches without one
  overrun: -1.1, // the edges carry on past the corners
  bareEnd: -5.7, // or stop short of them
  frame: -3.7, // a side is the photo's border
  mostlyFrame: -0.3, // three or four are, as when the page fills the view
  darker: -2, // it is darker inside than outside
  bluer: 0.6, // it is bluer inside, as whitened paper is
  inkInside: -3.4, // there is ink just inside the sides
  inkiestSide: -0.1, // the same for the worst side
  weakestSide: 4, // even the least promising side is good
  faintestSide: 2.6, // every side parts two different tones
  printedBox: -6.5, // the sides are dark lines with the same paper on both banks
  sideWithinPaper: -3.9, // one side alone has the same tone on both banks

  partOfMore: -6.5, // the paper goes on past a side
  offCentre: -11.2, // it is away from where the camera points
  skewed: -4.5, // no rectangle would look like it
  paperShaped: 3, // it is about Letter or A4
  narrow: -1.8, // it is longer than Legal

  printed: 6.6, // it has print on it
  printStandsOut: 0.9, // more than its surroundings do
  printInMargin: -3, // the print reaches its sides
  busyBorder: -1.2, // and those are the photo's borders, so the print may be a carpet
  printCutOff: -3.6, // there is print beyond one side
  pale: 3.2, // its margin is as bright as anything in view
  coloured: -0.5, // its margin has a strong colour
  patchyMargin: -2.7, // that colour changes on the way round
  darkMargin: -1.9, // its margin is darker than its middle, as a folder under a page is
};

/** How much likelier it is that an outline with these cues is the page than that none is. */
export function oddsOf(cues) {
  let score = WEIGHTS.always;
  for (const name in cues) score += WEIGHTS[name] * cues[name];
  return Math.exp(score);
}
