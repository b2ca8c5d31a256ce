import type { Device } from '@forereel/core';
import dayjs from 'dayjs';
import type { RootState, Thunk } from '.';
import { ALL_TAGS, api, DEVICE_CACHE_KEY } from './api';
import { sendQueuedWrites } from './drain';
import { syncEntitlement } from './entitlement';
import { fetchSyncStatus, refetchData } from './refetch';
import { syncRegion } from './region';
import { selectAccount, selectDeviceMutation } from './selectors';
import { deviceChanged } from './slices/device';
import { permissionPromptSeen } from './slices/settings';

export function updateToday(): Thunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(
      deviceChanged({
        today: dayjs(services.clock.now()).format('YYYY-MM-DD'),
      }),
    );
  };
}

function selectCanReceivePushes(state: RootState) {
  return (
    state.device.permission === 'granted' && selectAccount(state)?.can_push
  );
}

/** Registers `device` if the server can push to it. Otherwise the phone schedules its own reminders. */
export function registerDevice(device: Device | null): Thunk {
  return async (dispatch, getState) => {
    const target = selectCanReceivePushes(getState()) ? device : null;
    // After a lost response the server may hold a registration that this phone does not know of.
    const { isError } = selectDeviceMutation(getState());
    if (target || isError || getState().settings.isDeviceRegistered) {
      await dispatch(
        api.endpoints.setDevice.initiate(target, {
          fixedCacheKey: DEVICE_CACHE_KEY,
        }),
      );
    }
  };
}

function syncPushRegistration(): Thunk {
  return async (dispatch, getState, { services }) => {
    const device = selectCanReceivePushes(getState())
      ? await services.push.getToken().catch(() => undefined)
      : null;
    // A timeout does not show that the token is lost, so the registration stays as it is.
    if (device !== undefined) await dispatch(registerDevice(device));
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

/** Exchanges everything with the server. Runs at launch, on resume, on reconnect and as a retry. */
export function syncWithServer(): Thunk {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(updateToday());
      dispatch(
        deviceChanged({ permission: await services.push.getPermission() }),
      );
      await dispatch(sendQueuedWrites());
      // The markers are read first, so that a change during the refetch moves them.
      if (!(await dispatch(fetchSyncStatus()))) return;
      await dispatch(refetchData(ALL_TAGS));
      await dispatch(syncRegion());
      await Promise.all([
        dispatch(syncEntitlement()),
        dispatch(syncPushRegistration()),
      ]);
    } catch (error) {
      services.crashReporter.recordError(error as Error);
    }
  };
}
