import {
  type Account,
  isCountryCode,
  type SettingsUpdate,
} from '@forereel/core';
import dayjs from 'dayjs';
import type { Thunk } from '.';
import { ALL_TAGS, api } from './api';
import { drainOutbox } from './drain';
import { selectAccount } from './selectors';
import { deviceChanged } from './slices/device';
import { permissionPromptSeen } from './slices/settings';

const UNTRACKED = { track: false };

export function updateToday(): Thunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(
      deviceChanged({
        today: dayjs(services.clock.now()).format('YYYY-MM-DD'),
      }),
    );
  };
}

function syncRegion({ settings, has_country }: Account): Thunk {
  return async (dispatch, _getState, { services }) => {
    const timezone = services.region.getTimezone();
    const country = services.region.getCountry();
    const isTrackingDevice =
      has_country &&
      settings.country_source === 'device' &&
      isCountryCode(country);
    const update: SettingsUpdate = {
      ...(timezone !== settings.timezone && { timezone }),
      ...(isTrackingDevice &&
        country !== settings.country && { country, country_source: 'device' }),
    };
    if (Object.keys(update).length > 0) {
      await dispatch(api.endpoints.updateSettings.initiate(update, UNTRACKED));
    }
  };
}

/** Passes a renewal on to the server, for an account that has subscribed before. */
function syncEntitlement({ entitlement }: Account): Thunk {
  return async (dispatch, _getState, { services }) => {
    if (!entitlement.expires_at) return;
    const purchase = await services.billing?.getEntitlement();
    if (purchase) {
      await dispatch(
        api.endpoints.claimPurchase.initiate(purchase.receipt, UNTRACKED),
      );
    }
  };
}

/** The device is registered exactly while the server can push to it. */
function syncPushRegistration(): Thunk {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (
      state.device.permission === 'granted' &&
      selectAccount(state)?.can_push
    ) {
      const device = await services.push.getToken();
      if (device) {
        await dispatch(
          api.endpoints.registerDevice.initiate(device, UNTRACKED),
        );
      }
    } else if (state.settings.isDeviceRegistered) {
      await dispatch(
        api.endpoints.unregisterDevice.initiate(undefined, UNTRACKED),
      );
    }
  };
}

export function requestNotificationPermission(): Thunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionPromptSeen());
    dispatch(
      deviceChanged({ permission: await services.push.requestPermission() }),
    );
    await dispatch(syncPushRegistration());
  };
}

/** Exchanges everything with the server. Runs at launch, on resume and on reconnect. */
export function syncWithServer(): Thunk {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(updateToday());
      dispatch(
        deviceChanged({ permission: await services.push.getPermission() }),
      );
      await dispatch(drainOutbox());
      const account = await dispatch(
        api.endpoints.getAccount.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
      if (!account.isSuccess) return;
      dispatch(
        api.util.invalidateTags(ALL_TAGS.filter(tag => tag !== 'Account')),
      );
      await dispatch(syncRegion(account.data));
      await Promise.all([
        dispatch(syncEntitlement(account.data)),
        dispatch(syncPushRegistration()),
      ]);
    } catch (error) {
      services.crashReporter.recordError(error as Error);
    }
  };
}
