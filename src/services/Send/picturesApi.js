import { scanThumbnail } from '@faxwren/domain/scan/thumbnail.js';
import { Mutex } from 'async-mutex';
import { filesOf, selectDraft, uploadSource } from '../../features/Draft';
import { AppError } from '../../utils/errors';
import { api } from '../api';
import { portCall } from '../endpoints';

const THUMBNAIL_WIDTH = 260;
const LARGE_WIDTH = 900;

// One at a time, so that the first pages show first and 50 photos are never in memory together.
const photoTurns = new Mutex();
const serverTurns = new Mutex();

// A page fills about this much of its photo's long side with its width.
const PAGE_SHARE = 0.65;

async function straightened({ images }, { source, corners, width }) {
  const photo = await images.pixels(source.uri, Math.round(width / PAGE_SHARE));
  return images.toDataUri(scanThumbnail(photo, corners, { width, maxSide: 2 * width }));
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

async function pagePicture(ports, { source, pageIndex, corners, isLarge }, { getState }) {
  const width = isLarge ? LARGE_WIDTH : THUMBNAIL_WIDTH;
  const page = { source, pageIndex, corners, width };
  if (corners) return photoTurns.runExclusive(() => straightened(ports, page));
  if (source.drawnBy === 'image') return source.uri;
  if (source.drawnBy === 'pdf') {
    const isUrgent = isLarge || source.kind === 'cover';
    const drawn = await ports.pdf
      .picture(source.path, { pageIndex, width, isUrgent })
      .catch(() => null);
    if (drawn) return drawn;
  }
  return serverTurns.runExclusive(() => {
    const isInDraft = filesOf(selectDraft(getState())).some(({ id }) => id === source.id);
    if (!isInDraft) throw new AppError('aborted');
    return fromServer(ports, page);
  });
}

const picturesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The address of a picture of one draft page, before its rotation. */
    pagePicture: build.query(portCall(pagePicture)),
  }),
});

export const { usePagePictureQuery } = picturesApi;
