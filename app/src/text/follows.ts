import { type Follow, joinLabels, ROLE_LABELS } from '@forereel/core';

/** Names the ways in which `follow` is narrowed. Empty when it has every role and alerts. */
export function formatFollowOptions({ roles, alerts }: Follow) {
  const roleNames = roles?.map(role => ROLE_LABELS[role].toLowerCase());
  return joinLabels(
    roleNames && `Only as ${roleNames.join(' or ')}`,
    !alerts && 'Feed only',
  );
}
