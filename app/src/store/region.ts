import { isCountryCode, type SettingsUpdate } from '@forereel/core';
import type { Thunk } from '.';
import { api } from './api';
import { regionSynced } from './slices/settings';
import { createWriteTime } from './writeTime';

/** Sends only a change of this phone's region, so that phones in two regions do not overwrite each other. */
export function syncRegion(): Thunk {
  return async (dispatch, getState, { services }) => {
    const { account, syncedRegion } = getState().settings;
    if (!account) return;
    const { settings, has_country } = account;
    const timezone = services.region.getTimezone();
    const country = services.region.getCountry();

    const update: SettingsUpdate = {};
    // The first sync sends the time zone too, since nothing else gives a new account one.
    if (timezone !== syncedRegion?.timezone && timezone !== settings.timezone) {
      update.timezone = timezone;
    }
    const hasMoved = syncedRegion !== null && country !== syncedRegion.country;
    const isTrackingDevice =
      has_country && settings.country_source === 'device';
    if (hasMoved && isTrackingDevice && isCountryCode(country)) {
      update.country = country;
      update.country_source = 'device';
    }

    if (Object.keys(update).length > 0) {
      update.updated_at = dispatch(createWriteTime());
      const { error } = await dispatch(
        api.endpoints.updateSettings.initiate(update, { track: false }),
      );
      if (error) return;
    }
    dispatch(regionSynced({ country, timezone }));
  };
}
