import { ACCOUNT_LIMITS, formatCount } from '@forereel/core';
import { ApiError } from '../http/errors';

const ENTRY_NOUNS = {
  follows: 'follow',
  saved: 'saved film',
  hidden: 'hidden film',
};

export function checkAccountLimit(
  list: keyof typeof ACCOUNT_LIMITS,
  entryCount: number,
) {
  if (entryCount <= ACCOUNT_LIMITS[list]) return;
  throw new ApiError(
    'invalid_request',
    `An account holds up to ${formatCount(ACCOUNT_LIMITS[list], ENTRY_NOUNS[list])}. Remove some to add more.`,
  );
}
