import type { VerifySignIn } from '@forereel/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { findOrCreateUser } from '../users/identities';
import { redeemProof } from './redemption';
import { completeSignIn } from './signIn';

export function signInWithEmail(context: ServerContext, request: VerifySignIn) {
  return completeSignIn(context, request, async (transaction, now) => {
    const email = await redeemProof(transaction, request, 'sign_in', now);
    if (email instanceof ApiError) return email;
    const user = await findOrCreateUser(transaction, { email }, now);
    return user.id;
  });
}
