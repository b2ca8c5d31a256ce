import type { TargetType } from '@forereel/core';
import { ApiError } from '../http/errors';

export function createNotFoundError(targetType: TargetType) {
  return new ApiError('not_found', `We could not find that ${targetType}.`);
}
