import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Each area injects its endpoints, and adds its own tags with `enhanceEndpoints`. */
export const api = createApi({ baseQuery: fakeBaseQuery(), endpoints: () => ({}) });
