import { z } from 'zod';
import { verifyAppleJwt } from '../auth/appleJwt';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { SECOND_MS } from '../time/durations';
import { deleteAccount } from './deletion';

// Apple has used both spellings.
const ACCOUNT_DELETED_TYPES = ['account-deleted', 'account-delete'];
const RELAY_ADDRESS = /@(privaterelay\.appleid|private\.icloud)\.com$/;
/** As milliseconds this is in 1973, and as seconds in 5138. */
const MIN_EPOCH_MS = 1e11;

// Apple documents an object with a time in seconds, and sends a JSON string with milliseconds.
const claimsSchema = z.object({
  events: z.preprocess(
    events => (typeof events === 'string' ? JSON.parse(events) : events),
    z.object({
      type: z.string(),
      sub: z.string(),
      event_time: z
        .number()
        .transform(
          time => new Date(time < MIN_EPOCH_MS ? time * SECOND_MS : time),
        ),
    }),
  ),
});

type AppleEvent = z.infer<typeof claimsSchema>['events'];

async function applyEvent(transaction: Database, event: AppleEvent, now: Date) {
  const isAppleAccountDeleted = ACCOUNT_DELETED_TYPES.includes(event.type);
  // The other events are about mail forwarding, and Forereel mails only on request.
  if (!isAppleAccountDeleted && event.type !== 'consent-revoked') return;

  const user = await transaction
    .selectFrom('users')
    .select(['id', 'email', 'apple_signed_in_at'])
    .where('apple_subject', '=', event.sub)
    .executeTakeFirst();
  if (!user) return;
  // A late or repeated notification must not undo a newer consent.
  if (user.apple_signed_in_at && user.apple_signed_in_at > event.event_time) {
    return;
  }

  const hasOwnAddress = user.email && !RELAY_ADDRESS.test(user.email);
  if (isAppleAccountDeleted && !hasOwnAddress) {
    await deleteAccount(transaction, user.id, now);
    return;
  }
  await transaction
    .updateTable('users')
    .set({
      apple_refresh_token: null,
      ...(isAppleAccountDeleted && {
        apple_subject: null,
        apple_signed_in_at: null,
      }),
    })
    .where('id', '=', user.id)
    .execute();
  await transaction
    .deleteFrom('sessions')
    .where('user_id', '=', user.id)
    .execute();
}

export async function handleAppleNotification(
  context: ServerContext,
  payload: string,
) {
  const claims = await verifyAppleJwt(context, payload, claimsSchema);
  if (!claims) {
    throw new ApiError(
      'unauthorized',
      'payload is not an event signed by Apple',
    );
  }
  await context.db
    .transaction()
    .execute(transaction =>
      applyEvent(transaction, claims.events, context.clock.now()),
    );
}
