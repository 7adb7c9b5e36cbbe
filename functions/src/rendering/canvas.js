export const WHITE = 255;

const MAX_KEPT_BYTES = 16 * 1024 * 1024;
const roundUp = (value, step) => Math.ceil(value / step) * step;

let kept = new Uint8Array(0);

/**
 * A white greyscale page, padded to whole bitmap words and whole tiles. A worker draws one page at
 * a time, so each canvas takes over the memory of the one before. `quads` is the same dots as
 * `data`, four at a time.
 */
export function blankCanvas(width, height) {
  const stride = roundUp(width, 32);
  const rows = roundUp(height, 8);
  const memory = kept.length >= stride * rows ? kept : new Uint8Array(stride * rows);
  if (memory.length <= MAX_KEPT_BYTES) kept = memory;
  const data = memory.subarray(0, stride * rows).fill(WHITE);
  const quads = new Int32Array(data.buffer, 0, data.length / 4);
  return { data, quads, width, height, stride, rows };
}

export function paste(canvas, { data, width, height, stride = width }, { left, top }) {
  for (let y = 0; y < height; y++) {
    canvas.data.set(
      data.subarray(y * stride, y * stride + width),
      (top + y) * canvas.stride + left,
    );
  }
}
