import { api } from '../api';
import { callable } from '../endpoints';

export const { useApiKeysQuery, useCreateApiKeyMutation, useRevokeApiKeyMutation } = api
  .enhanceEndpoints({ addTagTypes: ['ApiKeys'] })
  .injectEndpoints({
    endpoints: (build) => ({
      apiKeys: build.query({ ...callable('listApiKeys'), providesTags: ['ApiKeys'] }),
      createApiKey: build.mutation({ ...callable('createApiKey'), invalidatesTags: ['ApiKeys'] }),
      revokeApiKey: build.mutation({ ...callable('revokeApiKey'), invalidatesTags: ['ApiKeys'] }),
    }),
  });
