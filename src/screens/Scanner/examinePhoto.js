import { PHOTO_SIDE, findPage } from '@faxwren/domain/scan/findPage.js';
import { findFlaw } from '@faxwren/domain/scan/quality.js';

/** Looks for the page in a photo, and for what would make it hard to read. */
export async function examinePhoto(images, uri) {
  const pixels = await images.pixels(uri, PHOTO_SIDE);
  const { corners, confident } = findPage(pixels);
  return {
    photo: { uri, width: pixels.width, height: pixels.height },
    found: corners,
    confident,
    flaw: findFlaw(pixels, confident ? corners : null),
  };
}
