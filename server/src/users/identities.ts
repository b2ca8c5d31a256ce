import type { Database } from '../database/connection';

type Identity = { email: string } | { apple_subject: string };

export async function findOrCreateUser(
  transaction: Database,
  identity: Identity,
  now: Date,
) {
  const user = await transaction
    .insertInto('users')
    .values({ ...identity, created_at: now })
    .onConflict(conflict =>
      conflict
        .column('email' in identity ? 'email' : 'apple_subject')
        .doUpdateSet(identity),
    )
    .returning(['id', 'apple_subject'])
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('settings')
    .values({ user_id: user.id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return user;
}
