import type {
  Account,
  AlertsPage,
  AppleSignIn,
  Calendar,
  Device,
  Entitlement,
  Feed,
  FilmDetail,
  FilmState,
  FollowResult,
  Library,
  MarkAlertsRead,
  PersonDetail,
  Reminder,
  SearchQuery,
  SearchResults,
  Session,
  Settings,
  SettingsUpdate,
  StudioDetail,
  Suggestions,
  VerifySignIn,
} from '@forereel/core';
import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './request';
import type { Fetched } from './storage';
import { type QueuedWrite, toRequest } from './writes';

const STALE_AFTER_SECONDS = 60;
// iOS keeps at most 64 scheduled notifications.
const MAX_LOCAL_REMINDERS = 60;

export const ALL_TAGS = [
  'Account',
  'Library',
  'Releases',
  'Alerts',
  'Catalogue',
] as const;

export interface ProfileKey {
  type: 'person' | 'studio';
  id: string;
}

const offsetPagination = {
  initialPageParam: 0,
  getNextPageParam: (page: { next_offset: number | null }) => page.next_offset,
};

export function getFilmUrl(id: string) {
  return `/films/${encodeURIComponent(id)}`;
}

export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: build => ({
    requestSignInMail: build.mutation<unknown, string>({
      query: email => ({
        method: 'POST',
        url: '/auth/email',
        body: { email },
        isPublic: true,
      }),
    }),
    createSession: build.mutation<Session, VerifySignIn | AppleSignIn>({
      query: body => ({
        method: 'POST',
        url: 'identity_token' in body ? '/auth/apple' : '/auth/verify',
        body,
        isPublic: true,
      }),
    }),
    deleteSession: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/auth/session' }),
    }),

    getAccount: build.query<Account, void>({
      query: () => ({ url: '/account' }),
      providesTags: ['Account'],
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/account' }),
    }),
    updateSettings: build.mutation<Settings, SettingsUpdate>({
      query: body => ({ method: 'PUT', url: '/settings', body }),
      invalidatesTags: result => (result ? ALL_TAGS : []),
    }),
    claimPurchase: build.mutation<Entitlement, string>({
      query: receipt => ({
        method: 'POST',
        url: '/entitlement',
        body: { receipt },
      }),
      invalidatesTags: result => (result ? ALL_TAGS : []),
    }),
    registerDevice: build.mutation<unknown, Device>({
      query: body => ({ method: 'PUT', url: '/devices', body }),
    }),
    unregisterDevice: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/devices' }),
    }),
    setCalendarSubscription: build.mutation<unknown, boolean>({
      query: isEnabled => ({
        method: isEnabled ? 'POST' : 'DELETE',
        url: '/calendar/subscription',
      }),
      invalidatesTags: ['Account'],
    }),

    getLibrary: build.query<Fetched<Library>, void>({
      query: () => ({ url: '/library', isCached: true }),
      providesTags: ['Library'],
    }),
    sendWrite: build.mutation<FollowResult | FilmState, QueuedWrite>({
      query: toRequest,
    }),

    getFeed: build.query<Fetched<Feed>, void>({
      query: () => ({ url: '/feed', isCached: true }),
      providesTags: ['Releases'],
    }),
    getCalendar: build.query<Fetched<Calendar>, void>({
      query: () => ({ url: '/calendar', isCached: true }),
      providesTags: ['Releases'],
    }),
    getFilm: build.query<Fetched<FilmDetail>, string>({
      query: id => ({ url: getFilmUrl(id), isCached: true }),
      providesTags: ['Releases'],
    }),
    getPendingReminders: build.query<{ items: Reminder[] }, void>({
      query: () => ({
        url: `/reminders?status=pending&limit=${MAX_LOCAL_REMINDERS}`,
        isCached: true,
      }),
      providesTags: ['Releases'],
    }),

    getAlerts: build.infiniteQuery<
      Fetched<AlertsPage>,
      { countdowns: boolean },
      number
    >({
      infiniteQueryOptions: offsetPagination,
      query: ({ queryArg, pageParam }) => ({
        url: `/alerts?countdowns=${queryArg.countdowns}&offset=${pageParam}`,
        isCached: true,
      }),
      providesTags: ['Alerts'],
    }),
    markAlertsRead: build.mutation<unknown, MarkAlertsRead>({
      query: body => ({ method: 'POST', url: '/alerts/read', body }),
      invalidatesTags: ['Alerts'],
    }),

    getProfile: build.infiniteQuery<
      Fetched<PersonDetail | StudioDetail>,
      ProfileKey,
      number
    >({
      infiniteQueryOptions: offsetPagination,
      query: ({ queryArg: { type, id }, pageParam }) => ({
        url: `/${type === 'person' ? 'people' : 'studios'}/${encodeURIComponent(id)}?offset=${pageParam}`,
        isCached: true,
      }),
      providesTags: ['Catalogue'],
    }),
    searchCatalogue: build.infiniteQuery<
      SearchResults,
      Omit<SearchQuery, 'offset'>,
      number
    >({
      infiniteQueryOptions: {
        initialPageParam: 0,
        // Only the requested group of a paged search has a next offset.
        getNextPageParam: ({ next_offsets }) =>
          next_offsets.people ?? next_offsets.studios ?? next_offsets.films,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, offset: pageParam },
      }),
      providesTags: ['Catalogue'],
      keepUnusedDataFor: 0,
    }),
    getSuggestions: build.query<Suggestions, void>({
      query: () => ({ url: '/suggestions' }),
      providesTags: ['Catalogue'],
    }),
  }),
});
