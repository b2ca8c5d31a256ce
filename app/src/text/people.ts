import { type Contribution, listCreditLabels } from '@forereel/core';

/** Names all that one person did on a film: "Director, Screenplay, Actor". */
export function formatJobs(credits: readonly Contribution[]) {
  return [...new Set(credits.flatMap(listCreditLabels))].join(', ');
}
