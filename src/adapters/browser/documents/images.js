import { createCanvas, drawImage, encode } from './canvas';

// A canvas scales natively, where expo-image-manipulator's web build does it pixel by pixel.
export const images = {
  async toJpeg(uri, { maxShortSide, quality }) {
    const canvas = await drawImage(uri, ({ width, height }) =>
      Math.min(1, maxShortSide / Math.min(width, height)),
    );
    const { width, height } = canvas;
    return { bytes: await encode(canvas, 'image/jpeg', quality), width, height };
  },

  async pixels(uri, maxSide) {
    const canvas = await drawImage(uri, ({ width, height }) =>
      Math.min(1, maxSide / Math.max(width, height)),
    );
    const { width, height } = canvas;
    const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
    return { data, width, height, channels: 4 };
  },

  toDataUri({ data, width, height }) {
    const canvas = createCanvas({ width, height });
    canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
    return canvas.toDataURL('image/jpeg', 0.85);
  },
};
