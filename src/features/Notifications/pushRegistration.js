import { createAsyncThunk } from '@reduxjs/toolkit';
import { withTimeout } from '../../utils/errors';
import { selectUid } from '../Session/sessionSlice';

const DEVICE_ID_KEY = 'deviceId';
const SIGN_OUT_PATIENCE_MS = 3000;

const tokenPath = (state, deviceId) => `pushTokens/${selectUid(state)}_${deviceId}`;

/** Saves this device's push token. With `ask` it may show the system's permission prompt. */
export const registerDevice = createAsyncThunk(
  'notifications/register',
  async ({ ask }, { getState, extra: { notifications, storage, database, newId } }) => {
    let permission = await notifications.permission();
    if (ask && permission === 'undetermined') permission = await notifications.requestPermission();
    if (permission !== 'granted') return;

    const deviceId = (await storage.getItem(DEVICE_ID_KEY)) ?? newId();
    await storage.setItem(DEVICE_ID_KEY, deviceId);
    const { token, platform } = await notifications.register();
    await database.set(tokenPath(getState(), deviceId), {
      userId: selectUid(getState()),
      token,
      platform,
      updatedAt: database.serverTime(),
    });
  },
);

/** Runs before signing out, while the rules still allow it. Being offline doesn't hold that up. */
export const forgetDevice = createAsyncThunk(
  'notifications/forget',
  async (_, { getState, extra: { storage, database } }) => {
    const deviceId = await storage.getItem(DEVICE_ID_KEY);
    if (deviceId)
      await withTimeout(database.remove(tokenPath(getState(), deviceId)), SIGN_OUT_PATIENCE_MS);
  },
);

/** Kills the token itself, so that the server drops any copy that is left. */
export const stopPushes = createAsyncThunk(
  'notifications/stop',
  async (_, { extra: { notifications } }) => {
    if ((await notifications.permission()) === 'granted') await notifications.unregister();
  },
);
