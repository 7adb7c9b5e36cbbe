const SQUARE = { width: 32, height: 32 };
const SHARES = [0.03, 0.5, 0.7, 0.97];

/** The tones at SHARES of a histogram of `total` dots, which is emptied. */
function readOut(counts, total, tones, cell) {
  for (let tone = 0, seen = 0, next = 0; next < SHARES.length; tone++) {
    seen += counts[tone];
    while (next < SHARES.length && seen >= SHARES[next] * total) tones[next++][cell] = tone;
  }
  counts.fill(0);
}

/**
 * An image as a grid of blocks about a line of text high. Its `values` are each block's ground:
 * a tone that neither the ink nor the bright fringe that cameras draw around ink can move much.
 */
export function measureBlocks({ data, stride }, { left, top, width, height }, block = SQUARE) {
  const [across, down] = [Math.ceil(width / block.width), Math.ceil(height / block.height)];
  const tones = SHARES.map(() => new Uint8Array(across * down));
  const counts = new Uint16Array(256);

  for (let row = 0, cell = 0; row < down; row++) {
    for (let column = 0; column < across; column++, cell++) {
      const right = Math.min(width, (column + 1) * block.width);
      const bottom = Math.min(height, (row + 1) * block.height);
      let total = 0;
      for (let y = row * block.height; y < bottom; y += 2) {
        const start = (top + y) * stride + left;
        for (let x = column * block.width; x < right; x += 2, total++) counts[data[start + x]]++;
      }
      readOut(counts, total, tones, cell);
    }
  }

  const [dark, median, values, light] = tones;
  const place = (blocks, count) => Math.min(count - 1, Math.max(0, blocks | 0));
  const cellAt = (x, y) =>
    place((y - top) / block.height, down) * across + place((x - left) / block.width, across);
  return { across, down, values, dark, median, light, cellAt };
}
