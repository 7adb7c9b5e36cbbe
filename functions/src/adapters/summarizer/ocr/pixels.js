import sharp from 'sharp';

// Pixels are `{ data, width, height }`, one grey byte each.

const MAX_HEIGHT = 3400;

export const imageOf = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } });

export const toPng = (image) => image.toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();

/** Of a very long page, only the top is kept. */
export async function toPixels(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const height = Math.min(info.height, MAX_HEIGHT);
  return { data: data.subarray(0, info.width * height), width: info.width, height };
}
