import type { TargetType } from '../api/catalogue';

export const FREE_LIMITS = { follows: 15, studios: 2 } as const;

/** For every tier. Far above real use, they keep one account from exhausting a server. */
export const ACCOUNT_LIMITS = {
  follows: 5000,
  saved: 10_000,
  hidden: 10_000,
} as const;

export type FreeLimit = keyof typeof FREE_LIMITS;

/** Returns the free limit that one more follow of `targetType` would exceed. */
export function findExceededLimit(
  counts: Record<FreeLimit, number>,
  targetType: TargetType,
): FreeLimit | null {
  if (counts.follows >= FREE_LIMITS.follows) return 'follows';
  if (targetType === 'studio' && counts.studios >= FREE_LIMITS.studios) {
    return 'studios';
  }
  return null;
}
