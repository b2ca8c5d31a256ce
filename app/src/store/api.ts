import {
  type Account,
  type AlertsPage,
  alertsPageSchema,
  type AppleSignIn,
  type Calendar,
  calendarSchema,
  type Device,
  type Entitlement,
  type Feed,
  feedSchema,
  type FilmDetail,
  filmDetailSchema,
  type FilmState,
  type FollowResult,
  type Library,
  librarySchema,
  type PersonDetail,
  personDetailSchema,
  type Reminder,
  remindersSchema,
  type Role,
  type Session,
  type Settings,
  type SettingsUpdate,
  type StudioDetail,
  studioDetailSchema,
  type SyncStatus,
  type VerifySignIn,
} from '@forereel/core';
import { createApi } from '@reduxjs/toolkit/query/react';
import type { ZodType } from 'zod';
import { sendRequest } from './request';
import type { Fetched } from './storage';
import { type QueuedWrite, toRequest } from './writes';

// Leaves room for the reminders that are already due, beside those that a phone can schedule.
const REMINDER_LIMIT = 200;

export const ALL_TAGS = [
  'Account',
  'Library',
  'Releases',
  'Alerts',
  'Catalogue',
] as const;

/** Keeps the result of the latest push registration in the store. */
export const DEVICE_CACHE_KEY = 'device';

export interface ProfileKey {
  type: 'person' | 'studio';
  id: string;
  role?: Role;
}

const offsetPagination = {
  initialPageParam: 0,
  getNextPageParam: (page: { next_offset: number | null }) => page.next_offset,
};

/** A later page is not cached, because revalidating it would refetch every page before it. */
function cacheFirstPage(offset: number, cacheSchema: ZodType<object>) {
  return offset === 0 ? { cacheSchema } : {};
}

export function getFilmUrl(id: string) {
  return `/films/${encodeURIComponent(id)}`;
}

function getProfileUrl({ type, id, role }: ProfileKey, offset: number) {
  const path = `/${type === 'person' ? 'people' : 'studios'}/${encodeURIComponent(id)}`;
  return `${path}?offset=${offset}${role ? `&role=${role}` : ''}`;
}

export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  // By default one stalled request would hold back every refetch.
  invalidationBehavior: 'immediately',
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

    getSyncStatus: build.query<SyncStatus, void>({
      query: () => ({ url: '/sync' }),
      keepUnusedDataFor: Infinity,
    }),

    getAccount: build.query<Account, void>({
      query: () => ({ url: '/account', isOrdered: true }),
      providesTags: ['Account'],
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/account' }),
    }),
    updateSettings: build.mutation<Settings, SettingsUpdate>({
      query: body => ({
        method: 'PUT',
        url: '/settings',
        body,
        isOrdered: true,
      }),
      invalidatesTags: result => (result ? ALL_TAGS : []),
    }),
    claimPurchase: build.mutation<Entitlement, string>({
      query: receipt => ({
        method: 'POST',
        url: '/entitlement',
        body: { receipt },
        isOrdered: true,
      }),
      invalidatesTags: result => (result ? ALL_TAGS : []),
    }),
    setDevice: build.mutation<unknown, Device | null>({
      query: device => ({
        method: device ? 'PUT' : 'DELETE',
        url: '/devices',
        body: device ?? undefined,
        isOrdered: true,
      }),
    }),
    setCalendarSubscription: build.mutation<unknown, boolean>({
      query: isEnabled => ({
        method: isEnabled ? 'POST' : 'DELETE',
        url: '/calendar/subscription',
      }),
      invalidatesTags: ['Account'],
    }),

    getLibrary: build.query<Fetched<Library>, void>({
      query: () => ({ url: '/library', cacheSchema: librarySchema }),
      providesTags: ['Library'],
    }),
    sendWrite: build.mutation<FollowResult | FilmState, QueuedWrite>({
      query: toRequest,
    }),

    getFeed: build.query<Fetched<Feed>, void>({
      query: () => ({
        url: '/feed',
        params: { hidden: true },
        cacheSchema: feedSchema,
      }),
      providesTags: ['Releases'],
    }),
    getCalendar: build.query<Fetched<Calendar>, void>({
      query: () => ({
        url: '/calendar',
        params: { hidden: true },
        cacheSchema: calendarSchema,
      }),
      providesTags: ['Releases'],
    }),
    getFilm: build.query<Fetched<FilmDetail>, string>({
      query: id => ({ url: getFilmUrl(id), cacheSchema: filmDetailSchema }),
      providesTags: ['Releases'],
    }),
    getReminders: build.query<Fetched<{ items: Reminder[] }>, void>({
      query: () => ({
        url: '/reminders',
        params: { current: true, limit: REMINDER_LIMIT },
        cacheSchema: remindersSchema,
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
        ...cacheFirstPage(pageParam, alertsPageSchema),
      }),
      providesTags: ['Alerts'],
    }),

    getProfile: build.infiniteQuery<
      Fetched<PersonDetail | StudioDetail>,
      ProfileKey,
      number
    >({
      infiniteQueryOptions: offsetPagination,
      query: ({ queryArg, pageParam }) => ({
        url: getProfileUrl(queryArg, pageParam),
        ...cacheFirstPage(
          pageParam,
          queryArg.type === 'person' ? personDetailSchema : studioDetailSchema,
        ),
      }),
      providesTags: ['Catalogue'],
    }),
  }),
});
