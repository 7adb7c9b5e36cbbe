/** An image made smaller by a whole factor, each pixel the mean of its block. */
export function shrink(image, factor) {
  if (factor <= 1) return image;
  const { data, channels } = image;
  const width = Math.floor(image.width / factor);
  const height = Math.floor(image.height / factor);
  const stride = image.width * channels;
  const blockStride = factor * channels;
  const blockSize = factor * factor;
  const small = new Uint8Array(width * height * channels);
  let out = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < channels; channel++) {
        let row = y * factor * stride + x * blockStride + channel;
        let sum = 0;
        for (let line = 0; line < factor; line++, row += stride) {
          for (let at = row, end = row + blockStride; at < end; at += channels) sum += data[at];
        }
        small[out++] = sum / blockSize + 0.5;
      }
    }
  }
  return { data: small, width, height, channels };
}
