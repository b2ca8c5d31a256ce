import { addDays, isCountdownKind } from '@forereel/core';
import partition from 'lodash/partition.js';
import type { PushMessage } from '../../context';
import type { Database } from '../../database/connection';
import { toInstant, toLocalDay } from '../../time/zones';
import { loadNotifications } from '../notifications';
import { type ClaimedReminder, getKey } from './claim';
import { URGENT_KINDS } from './kinds';

const MAX_SEPARATE_PUSHES = 3;

export interface Push {
  message: PushMessage;
  reminderIds: string[];
}

function getEarliest(instants: Date[]) {
  return new Date(Math.min(...instants.map(Number)));
}

/** A countdown says "tomorrow" or "today", which stops being true at the user's midnight. */
function getPushExpiry(
  { kind, expires_at, timezone }: ClaimedReminder,
  now: Date,
) {
  if (!isCountdownKind(kind)) return expires_at;
  const tomorrow = addDays(toLocalDay(now, timezone), 1);
  return getEarliest([expires_at, toInstant(tomorrow, '00:00', timezone)]);
}

function listRecipients({ devices, retry_tokens }: ClaimedReminder) {
  return devices.filter(
    ({ push_token }) => retry_tokens?.includes(push_token) ?? true,
  );
}

/** The digest keeps the id of its oldest alert, which a repeat of the batch also has. */
function createDigest(oldest: Push, pushes: Push[]): Push {
  const quoted = pushes.slice(0, MAX_SEPARATE_PUSHES).map(push => push.message);
  return {
    message: {
      ...oldest.message,
      filmId: null,
      title: `${pushes.length} updates on your films`,
      body: [
        ...quoted.map(message => message.title),
        `and ${pushes.length - quoted.length} more`,
      ].join('\n'),
      isSilent: pushes.every(push => push.message.isSilent),
      expiresAt: getEarliest(quoted.map(message => message.expiresAt)),
    },
    reminderIds: pushes.flatMap(push => push.reminderIds),
  };
}

function foldIntoDigests(pushes: Push[]) {
  const pushesByToken = new Map<string, [Push, ...Push[]]>();
  for (const push of pushes) {
    const { push_token } = push.message.device;
    const group = pushesByToken.get(push_token);
    if (group) group.push(push);
    else pushesByToken.set(push_token, [push]);
  }
  return [...pushesByToken.values()].flatMap(group =>
    group.length > MAX_SEPARATE_PUSHES ? createDigest(group[0], group) : group,
  );
}

/** Builds a push per unexpired reminder and device, or a digest for a device that has many. */
export async function loadPushes(
  db: Database,
  reminders: ClaimedReminder[],
  now: Date,
) {
  const unexpired = reminders.filter(reminder => !reminder.is_expired);
  const notifications = await loadNotifications(db, unexpired.map(getKey), now);

  function createPushes(reminder: ClaimedReminder): Push[] {
    const { id, film_id: filmId } = reminder;
    const notification = notifications.get(id);
    if (!notification) return [];
    const expiresAt = getPushExpiry(reminder, now);
    return listRecipients(reminder).map(device => ({
      message: { id, device, filmId, expiresAt, ...notification },
      reminderIds: [id],
    }));
  }

  const [urgent, others] = partition(unexpired, ({ kind }) =>
    URGENT_KINDS.includes(kind),
  );
  return [
    ...urgent.flatMap(createPushes),
    ...foldIntoDigests(others.flatMap(createPushes)),
  ];
}
