import { blankBitmap, setDot } from '../format/bitmap.js';

export function toBilevel(canvas) {
  const bitmap = blankBitmap(canvas);
  for (let y = 0; y < canvas.height; y++) {
    for (let x = 0; x < canvas.width; x++) {
      if (canvas.data[y * canvas.stride + x] < 140) setDot(bitmap, x, y, true);
    }
  }
  return bitmap;
}
