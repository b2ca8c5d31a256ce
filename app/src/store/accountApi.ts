import type { About, AccountStatus } from '@forereel/core';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAbout: build.query<About, void>({
      query: () => ({ url: '/about', isPublic: true }),
      providesTags: ['Catalogue'],
    }),
    checkAccountStatus: build.mutation<AccountStatus, string>({
      query: user_id => ({
        method: 'POST',
        url: '/account/status',
        body: { user_id },
        isPublic: true,
      }),
    }),
    endSession: build.mutation<unknown, string>({
      query: token => ({
        method: 'DELETE',
        url: '/auth/session',
        headers: { authorization: `Bearer ${token}` },
        isPublic: true,
      }),
    }),
  }),
});
