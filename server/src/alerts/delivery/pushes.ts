import type { Device } from '@forereel/core';
import type { PushMessage } from '../../context';
import { formatNotification } from '../notifications';
import type { ClaimedReminder } from './claim';

const MAX_SEPARATE_PUSHES = 3;

export interface Push {
  message: PushMessage;
  reminders: ClaimedReminder[];
}

function createPush(
  reminder: ClaimedReminder,
  device: Device,
  now: Date,
): Push {
  return {
    message: {
      id: reminder.id,
      device,
      filmId: reminder.film_id,
      expiresAt: reminder.expires_at,
      ...formatNotification(reminder, reminder, now),
    },
    reminders: [reminder],
  };
}

/** The digest keeps the id of its oldest alert, which a repeat of the batch also has. */
function createDigest(oldest: Push, pushes: Push[]): Push {
  const headlines = pushes
    .slice(0, MAX_SEPARATE_PUSHES)
    .map(push => push.message.title);
  return {
    message: {
      ...oldest.message,
      filmId: null,
      title: `${pushes.length} updates on your films`,
      body: [...headlines, `and ${pushes.length - headlines.length} more`].join(
        '\n',
      ),
      isSilent: pushes.every(push => push.message.isSilent),
    },
    reminders: pushes.flatMap(push => push.reminders),
  };
}

/** Builds a push per reminder and device, or a single digest for a device that has many. */
export function buildPushes(reminders: ClaimedReminder[], now: Date) {
  const pushesByToken = new Map<string, [Push, ...Push[]]>();
  for (const reminder of reminders) {
    for (const device of reminder.devices) {
      const push = createPush(reminder, device, now);
      const pushes = pushesByToken.get(device.push_token);
      if (pushes) pushes.push(push);
      else pushesByToken.set(device.push_token, [push]);
    }
  }
  return [...pushesByToken.values()].flatMap(pushes =>
    pushes.length > MAX_SEPARATE_PUSHES
      ? createDigest(pushes[0], pushes)
      : pushes,
  );
}
