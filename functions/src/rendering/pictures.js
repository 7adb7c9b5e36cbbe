import { tooComplex } from './limits.js';
import { withSource } from './sources/open.js';

const MAX_PICTURE_HEIGHT = 8000;
// As base64, more would not fit in one response.
const MAX_TOTAL_BYTES = 24e6;

function pictureOf(page, wantedWidth) {
  const scale = Math.min(wantedWidth / page.width, MAX_PICTURE_HEIGHT / page.height);
  const dots = (length) => Math.max(1, Math.round(length * scale));
  return page.picture({ width: dots(page.width), height: dots(page.height) });
}

export function pagePictures({ bytes, width, pageIndex }, report) {
  return withSource(bytes, async (source) => {
    const indexes = pageIndex == null ? [...Array(source.pageCount).keys()] : [pageIndex];
    const pictures = [];
    let byteCount = 0;
    for (const index of indexes) {
      pictures.push(await source.withPage(index, (page) => pictureOf(page, width)));
      byteCount += pictures.at(-1).length;
      if (byteCount > MAX_TOTAL_BYTES) throw tooComplex();
      report?.(pictures.length, indexes.length);
    }
    return pictures;
  });
}
