import { createAsyncThunk } from '@reduxjs/toolkit';
import { describeError } from '../../utils/errors';

/** A thunk whose `unwrap()` rejects with the `{code, message, details}` that screens show. */
export const draftThunk = (name, run) =>
  createAsyncThunk(`draft/${name}`, run, { serializeError: describeError });
