import { drawImage, encode } from './canvas';

const FAX_WIDTH_DOTS = 1728;

/** A browser can't print to a file, so it draws the page as a PNG at the fax's own resolution. */
export const printer = {
  async print(svg) {
    const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    const canvas = await drawImage(uri, ({ width }) => FAX_WIDTH_DOTS / width);
    return { bytes: await encode(canvas, 'image/png'), format: 'png' };
  },
};
