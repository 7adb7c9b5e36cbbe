import { warpPage } from '@faxwren/domain/scan/warp.js';
import { Mutex } from 'async-mutex';
import { uploadSource } from '../../features/Draft/uploads';
import { api } from '../api';
import { portCall } from '../endpoints';

// One at a time, so that the first pages show first and 50 photos are never in memory together.
const photoTurns = new Mutex();
const serverTurns = new Mutex();

// A page fills about this much of its photo's long side with its width.
const PAGE_SHARE = 0.65;

async function straightened({ images }, { source, corners, width }) {
  const photo = await images.pixels(source.uri, Math.round(width / PAGE_SHARE));
  return images.toDataUri(warpPage(photo, corners, { width, maxSide: 2 * width }));
}

async function fromServer(ports, { source, pageIndex, width }) {
  const path = `/uploads/${source.id}/pictures?width=${width}&pageIndex=${pageIndex}`;
  const { pictures } = await ports.backend.getJson(path).catch(async (error) => {
    if (error.code !== 'not_found') throw error;
    await uploadSource(ports, source);
    return ports.backend.getJson(path);
  });
  return pictures[0];
}

async function pagePicture(ports, page) {
  const { source, pageIndex, corners, width } = page;
  if (source.drawnBy === 'image') {
    return corners ? photoTurns.runExclusive(() => straightened(ports, page)) : source.uri;
  }
  const drawn =
    source.drawnBy === 'pdf' && (await ports.pdf.picture(source.path, { pageIndex, width }));
  return drawn || serverTurns.runExclusive(() => fromServer(ports, page));
}

export const picturesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The address of a picture of one draft page, before its rotation. */
    pagePicture: build.query(portCall(pagePicture)),
  }),
});

export const { usePagePictureQuery } = picturesApi;
