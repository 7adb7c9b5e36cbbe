const SQUARE = { width: 32, height: 32 };
const SHARES = [0.03, 0.5, 0.7, 0.97];

/** Counts the tones of every other dot of every other row, and gives how many dots that was. */
function countTones(counts, { data, stride }, start, width, height) {
  for (let row = start, last = start + height * stride; row < last; row += 2 * stride) {
    for (let at = row, end = row + width; at < end; at += 2) counts[data[at]]++;
  }
  return ((width + 1) >> 1) * ((height + 1) >> 1);
}

/** The tones at SHARES of a histogram of `total` dots, which is emptied. Most lie near white. */
function readOut(counts, total, tones, cell) {
  for (let next = SHARES.length - 1, tone = 256, below = total; next >= 0; next--) {
    const rank = Math.ceil(SHARES[next] * total) | 0;
    while (below >= rank) below -= counts[--tone];
    tones[next][cell] = tone;
  }
  counts.fill(0);
}

/**
 * An image as a grid of blocks about a line of text high. Its `values` are each block's ground:
 * a tone that neither the ink nor the bright fringe that cameras draw around ink can move much.
 */
export function measureBlocks(canvas, { left, top, width, height }, block = SQUARE) {
  const [across, down] = [Math.ceil(width / block.width), Math.ceil(height / block.height)];
  const tones = SHARES.map(() => new Uint8Array(across * down));
  const counts = new Uint16Array(256);

  for (let row = 0, cell = 0; row < down; row++) {
    for (let column = 0; column < across; column++, cell++) {
      const x = column * block.width;
      const y = row * block.height;
      const start = ((top + y) * canvas.stride + left + x) | 0;
      const wide = Math.min(block.width, width - x) | 0;
      const high = Math.min(block.height, height - y) | 0;
      readOut(counts, countTones(counts, canvas, start, wide, high), tones, cell);
    }
  }

  const [dark, median, values, light] = tones;
  const place = (blocks, count) => Math.min(count - 1, Math.max(0, blocks | 0));
  const cellAt = (x, y) =>
    place((y - top) / block.height, down) * across + place((x - left) / block.width, across);
  return { across, down, values, dark, median, light, cellAt };
}
