import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../Session/sessionSlice';

const STORAGE_KEY = 'appearance';

export const APPEARANCES = ['system', 'light', 'dark'];

export const restoreAppearance = createAsyncThunk('appearance/restore', (_, { extra }) =>
  extra.storage.getItem(STORAGE_KEY),
);

export const chooseAppearance = createAsyncThunk('appearance/choose', (choice, { extra }) =>
  extra.storage.setItem(STORAGE_KEY, choice),
);

/** `choice` is null until the saved one has been read. */
export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: { choice: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(chooseAppearance.pending, (_, { meta }) => ({ choice: meta.arg }))
      .addCase(signedOut, (state, { payload }) => (payload.chosen ? { choice: 'system' } : state))
      .addMatcher(restoreAppearance.settled, (_, { payload }) => ({
        choice: APPEARANCES.includes(payload) ? payload : 'system',
      })),
  selectors: { selectAppearance: (appearance) => appearance.choice },
});

export const { selectAppearance } = appearanceSlice.selectors;
