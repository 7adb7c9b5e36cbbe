import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (_, { payload: isOnline }) => ({ isOnline }),
  },
  selectors: { selectIsOnline: (connection) => connection.isOnline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;

export const watchConnection =
  () =>
  (dispatch, _, { network }) =>
    network.watch((isOnline) => dispatch(connectionChanged(isOnline)));
