export function createCanvas({ width, height }) {
  return Object.assign(document.createElement('canvas'), { width, height });
}

/** Draws the image at `uri` upright and on white, scaled by what `scaleFor` gives for its size. */
export async function drawImage(uri, scaleFor) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = scaleFor(image);
  const canvas = createCanvas({
    width: Math.max(1, Math.round(image.width * scale)),
    height: Math.max(1, Math.round(image.height * scale)),
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function encode(canvas, type, quality) {
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, type, quality));
  return new Uint8Array(await blob.arrayBuffer());
}
