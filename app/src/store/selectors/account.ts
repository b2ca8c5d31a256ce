import { FALLBACK_COUNTRY, type Settings } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';

export const selectToday = (state: RootState) => state.device.today;
export const selectAccount = (state: RootState) => state.settings.account;
export const selectCountry = (state: RootState) =>
  selectAccount(state)?.settings.country;
export const selectFilmSort = (state: RootState) => state.settings.filmSort;
export const selectIsPro = (state: RootState) =>
  selectAccount(state)?.entitlement.tier === 'pro';

export const selectSettings = createSelector(
  [selectAccount, (state: RootState) => state.settings.pendingUpdates],
  (account, updates) =>
    account &&
    Object.values(updates).reduce<Settings>(
      (settings, update) => ({
        ...settings,
        ...update,
        alerts: { ...settings.alerts, ...update.alerts },
      }),
      account.settings,
    ),
);

export const selectDateLocale = createSelector(
  [selectCountry, selectToday],
  (country, today) => ({ country: country ?? FALLBACK_COUNTRY, today }),
);
