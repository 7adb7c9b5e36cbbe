// Shading changes a colour's strength with its brightness; this keeps black from dividing by zero.
const DARK_FLOOR = 50;
const TINT_GAIN = 250;

/**
 * What the later stages read of a region of an RGBA photo, averaged down by a whole `factor`:
 * - `light`: brightness
 * - `blue`, `red`: tint against yellow and against green, which a shadow barely changes
 * - `ground`: brightness with print wiped out, so that `ground - light` is the depth of ink
 */
export function readPlanes(photo, region, factor) {
  const width = Math.floor(region.width / factor);
  const height = Math.floor(region.height / factor);
  const stride = photo.width;
  const pixels = new Int32Array(photo.data.buffer, photo.data.byteOffset, stride * photo.height);
  const light = new Uint8Array(width * height);
  const blue = new Int16Array(width * height);
  const red = new Int16Array(width * height);
  const origin = region.top * stride + region.left;
  const block = factor * factor;

  for (let y = 0, out = 0; y < height; y++) {
    for (let x = 0; x < width; x++, out++) {
      let r = 0;
      let g = 0;
      let b = 0;
      let row = origin + (y * stride + x) * factor;
      for (let line = 0; line < factor; line++, row += stride) {
        for (let at = row, end = row + factor; at < end; at++) {
          const pixel = pixels[at];
          r += pixel & 255;
          g += (pixel >> 8) & 255;
          b += (pixel >> 16) & 255;
        }
      }
      const level = (r + g + b) / 3;
      const gain = TINT_GAIN / (level + DARK_FLOOR * block);
      light[out] = level / block + 0.5;
      blue[out] = (b - (r + g) / 2) * gain;
      red[out] = (r - g) * gain;
    }
  }
  return { width, height, light, blue, red, ground: wipePrint(light, width, height) };
}

/** The planes at half the size and with print left in, where a wire binding or a tear is a line. */
export function squint(planes) {
  const width = planes.width >> 1;
  const height = planes.height >> 1;
  const stride = planes.width;
  const halve = (plane) => {
    const half = new plane.constructor(width * height);
    for (let y = 0, out = 0; y < height; y++) {
      for (let at = 2 * y * stride, end = at + 2 * width; at < end; at += 2) {
        half[out++] =
          (plane[at] + plane[at + 1] + plane[at + stride] + plane[at + stride + 1]) >> 2;
      }
    }
    return half;
  };
  const light = halve(planes.light);
  return { width, height, light, ground: light, blue: halve(planes.blue), red: halve(planes.red) };
}

/** A morphological closing: dark marks under five pixels wide vanish and wide edges stay put. */
export function wipePrint(light, width, height) {
  const spread = (plane, invert) =>
    brightestOfFive(brightestOfFive(plane, width, height, invert), height, width, invert);
  return spread(spread(light, 0), 255);
}

/** Works along rows and writes columns, so twice covers a square. `invert` 255 gives the darkest. */
function brightestOfFive(plane, width, height, invert) {
  const result = new Uint8Array(plane.length);
  for (let y = 0; y < height; y++) {
    const last = (y + 1) * width - 1;
    let a = plane[y * width] ^ invert;
    let b = a;
    let c = a;
    let d = plane[y * width + 1] ^ invert;
    for (let ahead = y * width + 2, out = y; ahead <= last + 2; ahead++, out += height) {
      const e = ahead <= last ? plane[ahead] ^ invert : d;
      let most = a > b ? a : b;
      if (c > most) most = c;
      if (d > most) most = d;
      if (e > most) most = e;
      result[out] = most ^ invert;
      a = b;
      b = c;
      c = d;
      d = e;
    }
  }
  return result;
}
