const TAPS = 4;
const WEIGHT_BITS = 12;
const HALF = 1 << (WEIGHT_BITS - 1);

const catmullRom = (x) => (x < 1 ? (1.5 * x - 2.5) * x * x + 1 : ((2.5 - 0.5 * x) * x - 4) * x + 2);

/** For each of `count` places in the result, the four nearest in the source and their weights. */
function tapsFor(sourceCount, count) {
  const [places, weights] = [new Int32Array(TAPS * count), new Int32Array(TAPS * count)];
  for (let tap = 0; tap < places.length; tap++) {
    const middle = ((Math.floor(tap / TAPS) + 0.5) * sourceCount) / count - 0.5;
    const place = Math.floor(middle) - 1 + (tap % TAPS);
    places[tap] = Math.min(sourceCount - 1, Math.max(0, place));
    weights[tap] = Math.round(2 * HALF * catmullRom(Math.abs(place - middle)));
  }
  return { places, weights };
}

function widenRow(from, to, { places, weights }) {
  const weighed = (tap) => Math.imul(from[places[tap]], weights[tap]);
  for (let x = 0, tap = 0; x < to.length; x++, tap += TAPS) {
    const left = weighed(tap) + weighed(tap | 1);
    const right = weighed(tap | 2) + weighed(tap | 3);
    to[x] = (left + right + HALF) >> WEIGHT_BITS;
  }
}

function blendRows([a, b, c, d], [weightA, weightB, weightC, weightD], to) {
  for (let x = 0; x < to.length; x++) {
    const above = Math.imul(a[x], weightA) + Math.imul(b[x], weightB);
    const below = Math.imul(c[x], weightC) + Math.imul(d[x], weightD);
    to[x] = (above + below + HALF) >> WEIGHT_BITS;
  }
}

/** Bicubic, across and then down. sharp's enlarges both ways at once, and takes three times as long. */
export function enlarge(grey, { width, height }) {
  const rowOf = (data, y, length = width) => data.subarray(y * length, (y + 1) * length);
  const [across, down] = [tapsFor(grey.width, width), tapsFor(grey.height, height)];
  const wide = new Uint8ClampedArray(width * grey.height);
  for (let y = 0; y < grey.height; y++) {
    widenRow(rowOf(grey.data, y, grey.width), rowOf(wide, y), across);
  }
  const large = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const rows = Array.from(rowOf(down.places, y, TAPS), (place) => rowOf(wide, place));
    blendRows(rows, rowOf(down.weights, y, TAPS), rowOf(large, y));
  }
  return { data: new Uint8Array(large.buffer), width, height };
}
