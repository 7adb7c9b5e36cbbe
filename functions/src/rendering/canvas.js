export const WHITE = 255;

const roundUp = (value, step) => (Math.ceil(value / step) * step) | 0;

/**
 * A white greyscale page, padded to whole bitmap words and whole tiles. `quads` is the same dots as
 * `data`, four at a time.
 */
export function blankCanvas({ width, height }, allocate = (length) => new Uint8Array(length)) {
  const stride = roundUp(width, 32);
  const rows = roundUp(height, 8);
  return canvasOver(allocate(stride * rows).fill(WHITE), { width, height, stride, rows });
}

export function canvasOver(data, { width, height, stride, rows }) {
  const quads = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  return { data, quads, width, height, stride, rows };
}

export function fillBox({ data, stride }, { left, top, width, height }, tone) {
  for (let y = top; y < top + height; y++) {
    data.fill(tone, y * stride + left, y * stride + left + width);
  }
}

export function paste(canvas, { data, width, height }, { left, top }) {
  for (let y = 0; y < height; y++) {
    canvas.data.set(data.subarray(y * width, (y + 1) * width), (top + y) * canvas.stride + left);
  }
  return canvas;
}
