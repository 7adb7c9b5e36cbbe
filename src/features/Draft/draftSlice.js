import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../Session/sessionSlice';

/**
 * What is kept on the device. `id` names its folder, and the server sends each `sendId` once.
 * A source is `{id, kind, name, path, format, byteCount, pageCount, drawnBy, size}`; its
 * `pageCount` is null while it waits for the server, and `drawnBy` says who pictures its pages.
 */
export const emptyDraft = (id) => ({
  id,
  sendId: id,
  sources: [],
  pages: [],
  hasCover: false,
  cover: null,
  coverFile: null,
  to: '',
  isUnconfirmed: false,
});

const initialState = {
  isLoaded: false,
  current: emptyDraft(null),
  // Picked files that are still being read, and those that were turned down.
  arriving: [],
  refused: [],
  // By source id, `{progress}` while the server checks it, or the `{problem}` that stopped that.
  checks: {},
};

const pagesOf = ({ id, pageCount }, corners = null) =>
  Array.from({ length: pageCount ?? 0 }, (_, pageIndex) => ({
    id: `${id}-${pageIndex}`,
    sourceId: id,
    pageIndex,
    rotation: 0,
    corners,
  }));

const byId = (items, id) => items.find((item) => item.id === id);
const without = (items, id) => items.filter((item) => item.id !== id);

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftOpened: (_state, { payload: current }) => ({ ...initialState, isLoaded: true, current }),

    filesPicked(state, { payload: files }) {
      state.arriving.push(...files);
      state.refused = [];
    },
    fileRefused(state, { payload: refusal }) {
      state.arriving = without(state.arriving, refusal.id);
      state.refused = [...without(state.refused, refusal.id), refusal];
    },
    refusalsSeen(state) {
      state.refused = [];
    },

    sourceAdded(state, { payload: { source, corners } }) {
      state.arriving = without(state.arriving, source.id);
      state.current.sources.push(source);
      state.current.pages.push(...pagesOf(source, corners));
    },
    checkChanged(state, { payload: { id, ...check } }) {
      state.checks[id] = check;
    },
    /** The server's count stands: pages that the device missed must not drop out silently. */
    sourceCounted({ current }, { payload: { id, pageCount } }) {
      const source = byId(current.sources, id);
      if (!source || source.pageCount === pageCount) return;
      Object.assign(source, { pageCount, drawnBy: 'server' });
      const laterIds = current.sources.slice(current.sources.indexOf(source)).map((s) => s.id);
      const at = current.pages.findIndex((page) => laterIds.includes(page.sourceId));
      current.pages = current.pages.filter((page) => page.sourceId !== id);
      current.pages.splice(at < 0 ? current.pages.length : at, 0, ...pagesOf(source));
    },
    sourceRemoved({ current, checks }, { payload: id }) {
      delete checks[id];
      current.sources = without(current.sources, id);
      current.pages = current.pages.filter((page) => page.sourceId !== id);
    },

    pageRemoved({ current }, { payload: { id, sourceId } }) {
      current.pages = without(current.pages, id);
      if (current.pages.some((page) => page.sourceId === sourceId)) return;
      current.sources = without(current.sources, sourceId);
    },
    removalUndone({ current }, { payload: { draftId, source, sourceAt, places } }) {
      if (draftId !== current.id) return;
      if (!byId(current.sources, source.id)) current.sources.splice(sourceAt, 0, source);
      for (const { page, at } of places) {
        if (!byId(current.pages, page.id)) current.pages.splice(at, 0, page);
      }
    },
    pageMoved({ current }, { payload: { id, to } }) {
      const from = current.pages.findIndex((page) => page.id === id);
      if (from >= 0) current.pages.splice(Math.max(0, to), 0, ...current.pages.splice(from, 1));
    },
    pageRotated({ current }, { payload: id }) {
      const page = byId(current.pages, id);
      if (page) page.rotation = (page.rotation + 90) % 360;
    },
    pageCropped({ current }, { payload: { pageId, corners } }) {
      const page = byId(current.pages, pageId);
      if (page) page.corners = corners;
    },

    coverToggled({ current }, { payload: { isOn, fromName } }) {
      current.hasCover = isOn;
      current.cover ??= { toName: '', fromName: fromName ?? '', subject: '', message: '' };
    },
    coverEdited({ current }, { payload: fields }) {
      Object.assign(current.cover, fields);
    },
    coverPrinted({ current }, { payload: coverFile }) {
      current.coverFile = coverFile;
    },

    recipientTyped({ current }, { payload: to }) {
      current.to = to;
    },
    sendStarted({ current }) {
      current.isUnconfirmed = true;
    },
    sendRefused({ current }) {
      current.isUnconfirmed = false;
    },
    /** The user knows that this draft went out, and wants to send it once more. */
    draftReissued({ current }, { payload: sendId }) {
      Object.assign(current, { sendId, isUnconfirmed: false, coverFile: null });
      // The server is erasing the sent fax's sources, so these must go up under other ids.
      const ids = new Map(current.sources.map(({ id }, at) => [id, `${sendId}-${at}`]));
      for (const source of current.sources) source.id = ids.get(source.id);
      for (const page of current.pages) page.sourceId = ids.get(page.sourceId);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const {
  checkChanged,
  coverEdited,
  coverPrinted,
  coverToggled,
  draftOpened,
  draftReissued,
  fileRefused,
  filesPicked,
  pageCropped,
  pageMoved,
  pageRemoved,
  pageRotated,
  recipientTyped,
  refusalsSeen,
  removalUndone,
  sendRefused,
  sendStarted,
  sourceAdded,
  sourceCounted,
  sourceRemoved,
} = draftSlice.actions;
