import type { Reminder } from '@forereel/core';
import partition from 'lodash/partition';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services/context';
import type { Services } from '@/services/types';
import { api } from '@/store/api';
import { selectReminders } from '@/store/selectors';
import { createSerialQueue } from '@/store/serialQueue';
import { useStoreSelector } from './useStore';

// iOS keeps at most 64 scheduled notifications.
const MAX_LOCAL_REMINDERS = 60;

/** A listed reminder whose time has passed is left alone, because Android may yet deliver it. */
async function updateSchedule(
  { push, clock }: Services,
  reminders: Reminder[],
  signal: AbortSignal,
) {
  const [due, future] = partition(
    reminders,
    ({ fire_at }) => new Date(fire_at) <= clock.now(),
  );
  const soonest = future.slice(0, MAX_LOCAL_REMINDERS);
  const keptIds = new Set([...due, ...soonest].map(reminder => reminder.id));
  for (const id of await push.listLocalIds()) {
    if (!keptIds.has(id)) await push.cancelLocal(id);
  }
  for (const reminder of soonest) {
    if (signal.aborted) return;
    await push.scheduleLocal(reminder);
  }
}

/** Keeps the soonest reminders scheduled on the device while the server cannot push to it. */
export function useLocalReminders() {
  const services = useServices();
  const permission = useStoreSelector(state => state.device.permission);
  const isDeviceRegistered = useStoreSelector(
    state => state.settings.isDeviceRegistered,
  );
  const isOwner = permission === 'granted' && !isDeviceRegistered;
  api.endpoints.getReminders.useQuerySubscription(undefined, {
    skip: !isOwner,
  });

  // Undefined while loading, which leaves the current schedule in place.
  const reminders = useStoreSelector(state => {
    if (permission === null) return undefined;
    return isOwner ? selectReminders(state) : [];
  }, shallowEqual);

  const [enqueueUpdate] = useState(createSerialQueue);
  useEffect(() => {
    if (!reminders) return;
    const controller = new AbortController();
    enqueueUpdate(() =>
      updateSchedule(services, reminders, controller.signal),
    ).catch(services.crashReporter.recordError);
    return () => controller.abort();
  }, [reminders, services, enqueueUpdate]);
}
