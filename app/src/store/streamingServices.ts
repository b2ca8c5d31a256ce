import type { StreamingServices } from '@forereel/core';
import { api } from './api';

export const { useGetStreamingServicesQuery } = api.injectEndpoints({
  endpoints: build => ({
    getStreamingServices: build.query<StreamingServices, void>({
      query: () => ({ url: '/services' }),
      // The list depends on the country, which can change between two uses.
      keepUnusedDataFor: 0,
    }),
  }),
});
