import { api } from '../api';
import { liveDoc, portCall } from '../endpoints';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    account: build.query(liveDoc((_, uid) => `users/${uid}`)),
    updateProfile: build.mutation(
      portCall(({ database }, fields, { uid }) => database.update(`users/${uid}`, fields)),
    ),
  }),
});

export const { useAccountQuery, useUpdateProfileMutation } = accountApi;
