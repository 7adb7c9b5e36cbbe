import { createSlice } from '@reduxjs/toolkit';

/** A link or a tapped push waits here until its user is signed in and the app is unlocked. */
export const linkSlice = createSlice({
  name: 'link',
  initialState: { path: null },
  reducers: {
    linkOpened: (_, { payload: path }) => ({ path }),
    linkFollowed: () => ({ path: null }),
  },
  selectors: { selectWaitingPath: (link) => link.path },
});

export const { linkOpened, linkFollowed } = linkSlice.actions;
export const { selectWaitingPath } = linkSlice.selectors;

export const watchLinks =
  () =>
  (dispatch, _, { links }) =>
    links.watch((path) => dispatch(linkOpened(path)));

export const watchPushTaps =
  () =>
  (dispatch, _, { notifications }) =>
    notifications.watchTaps(({ faxId, direction }) => {
      const box = direction === 'out' ? 'outbox' : 'inbox';
      dispatch(linkOpened(`/${box}/${encodeURIComponent(faxId)}`));
    });
