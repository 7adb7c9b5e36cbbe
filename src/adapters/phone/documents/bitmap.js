const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PIXELS_START = FILE_HEADER_BYTES + INFO_HEADER_BYTES;

/** RGBA pixels as a 24-bit BMP. Both phones show one, and it needs no compressing on Hermes. */
export function encodeBitmap({ data, width, height }) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bytes = new Uint8Array(PIXELS_START + rowBytes * height);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, PIXELS_START, true);
  header.setUint32(14, INFO_HEADER_BYTES, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits a pixel

  // Rows run from the bottom up, and colours from blue to red.
  for (let row = 0, from = 0; row < height; row++) {
    let to = PIXELS_START + (height - 1 - row) * rowBytes;
    for (let column = 0; column < width; column++, from += 4) {
      bytes[to++] = data[from + 2];
      bytes[to++] = data[from + 1];
      bytes[to++] = data[from];
    }
  }
  return bytes;
}
