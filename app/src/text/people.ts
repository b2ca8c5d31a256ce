import {
  type Contribution,
  listCreditLabels,
  type Role,
  ROLE_LABELS,
} from '@forereel/core';

export function formatRoles(roles: readonly Role[]) {
  return roles.map(role => ROLE_LABELS[role]).join(', ');
}

/** Names all that one person did on a film: "Director, Screenplay, Actor". */
export function formatJobs(credits: readonly Contribution[]) {
  return [...new Set(credits.flatMap(listCreditLabels))].join(', ');
}
