import type { Reminder } from '@forereel/core';
import type { PushService, ReceivedNotification } from '@/services/types';
import {
  type DevEvent,
  type DevNotification,
  FAKE_PUSH_TOKEN,
} from '../protocol';
import { showBanner } from './banner';
import { CONSOLE_URL, type DevConsole } from './devConsole';

const PERMISSION_REQUESTED_KEY = 'forereel-permission-requested';
const LOCAL_CHECK_INTERVAL_MS = 500;

export function createFakePush({ state, clock }: DevConsole): PushService {
  const handlers = new Set<(notification: ReceivedNotification) => void>();
  const scheduled = new Map<string, Reminder>();
  const shownIds = new Set<string>();

  function getPermission() {
    return localStorage.getItem(PERMISSION_REQUESTED_KEY)
      ? state.switches.permission
      : 'undetermined';
  }

  function fireNotification({ id, title, body, filmId }: DevNotification) {
    if (getPermission() !== 'granted' || shownIds.has(id)) return;
    shownIds.add(id);
    const notifyHandlers = (wasTapped: boolean) =>
      handlers.forEach(handler => handler({ id, filmId, wasTapped }));
    notifyHandlers(false);
    showBanner(title, body, () => notifyHandlers(true));
  }

  new EventSource(`${CONSOLE_URL}/events`).onmessage = ({ data }) => {
    const event: DevEvent = JSON.parse(data);
    Object.assign(state, event.state);
    if (event.notification) fireNotification(event.notification);
  };

  setInterval(() => {
    for (const reminder of scheduled.values()) {
      if (new Date(reminder.fire_at) <= clock.now()) {
        fireNotification({ ...reminder, filmId: reminder.film_id });
      }
    }
  }, LOCAL_CHECK_INTERVAL_MS);

  // Lets tests and the browser console inspect the schedule and fire a notification.
  Object.assign(window, { fakePush: { scheduled, fireNotification } });

  return {
    getPermission: async () => getPermission(),
    async requestPermission() {
      localStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    async openSystemSettings() {
      window.open(CONSOLE_URL);
    },
    getToken: async () =>
      state.switches.pushToken === 'available'
        ? { push_token: FAKE_PUSH_TOKEN, platform: 'ios' }
        : null,
    onTokenChange: () => () => {},
    revokeToken: async () => shownIds.clear(),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async scheduleLocal(reminder) {
      scheduled.set(reminder.id, reminder);
    },
    listLocalIds: async () => [...scheduled.keys()],
    cancelLocal: async id => void scheduled.delete(id),
    cancelAllLocal: async () => scheduled.clear(),
  };
}
