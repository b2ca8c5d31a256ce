import type { Reminder } from '@forereel/core';
import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services/context';
import { api } from '@/store/api';
import { selectExcludedFilmIds } from '@/store/selectors';
import { useStoreSelector } from './useStore';

/** Keeps the soonest reminders scheduled on the device while the server cannot push to it. */
export function useLocalReminders() {
  const { push, clock, crashReporter } = useServices();
  const permission = useStoreSelector(state => state.device.permission);
  const isDeviceRegistered = useStoreSelector(
    state => state.settings.isDeviceRegistered,
  );
  const isOwner = permission === 'granted' && !isDeviceRegistered;
  const { data } = api.useGetPendingRemindersQuery(undefined, {
    skip: !isOwner,
  });

  // Undefined while loading, which leaves the current schedule in place.
  const reminders = useStoreSelector((state): Reminder[] | undefined => {
    if (permission === null) return undefined;
    return isOwner
      ? data?.items.filter(
          item => !selectExcludedFilmIds(state).has(item.film_id),
        )
      : [];
  }, shallowEqual);

  const lastUpdate = useRef(Promise.resolve());
  useEffect(() => {
    if (!reminders) return;
    let isCurrent = true;
    lastUpdate.current = lastUpdate.current
      .then(async () => {
        await push.cancelAllLocal();
        for (const reminder of reminders) {
          if (isCurrent && new Date(reminder.fire_at) > clock.now()) {
            await push.scheduleLocal(reminder);
          }
        }
      })
      .catch(crashReporter.recordError);
    return () => {
      isCurrent = false;
    };
  }, [reminders, push, clock, crashReporter]);
}
