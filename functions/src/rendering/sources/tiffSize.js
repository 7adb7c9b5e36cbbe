const CENTIMETRE = 3;
const FAX_WIDTHS = new Set([1728, 2048, 2432]);
const FAX_DOTS_PER_INCH = 204;
// Below this, a resolution is a screen's or a camera's default and says nothing about paper.
const MIN_SCAN_DPI = 97;
const MAX_SCAN_DPI = 4800;

/** Standard, fine or superfine: whichever makes the page nearest to a sheet of paper. */
function guessRowsPerInch(rows) {
  if (rows < 1600) return 98;
  return rows < 3400 ? 196 : 391;
}

/** The size on paper of a TIFF image, or undefined. sharp gives only one of its two resolutions. */
export function inchesOf({ width, height, xResolution, yResolution, resolutionUnit }, isBilevel) {
  const unitsPerInch = resolutionUnit === CENTIMETRE ? 2.54 : 1;
  const [across, down] = [xResolution * unitsPerInch, yResolution * unitsPerInch];
  const isStated = across >= MIN_SCAN_DPI && across <= MAX_SCAN_DPI;
  if (isStated && down >= across / 5 && down <= across * 5) {
    return { width: width / across, height: height / down };
  }
  if (isBilevel && FAX_WIDTHS.has(width)) {
    return { width: width / FAX_DOTS_PER_INCH, height: height / guessRowsPerInch(height) };
  }
  return undefined;
}
