import { isReleaseAhead } from '@forereel/core';
import type { PlanContext } from '../planning/types';
import type { AlertDetails, Facts, ReRelease } from '../types';
import type { Comparison } from './types';

type KnownRun = Facts['re_releases'][number];

/**
 * Pairs each current run with the known run that it continues. The catalogue gives a run no
 * id, so an upcoming run that is gone has moved to a new date, preferably one with its label.
 */
function matchRuns(known: KnownRun[], current: ReRelease[], today: string) {
  const criteria: ((previous: ReRelease, release: ReRelease) => boolean)[] = [
    (previous, release) => previous.date === release.date,
    (previous, release) =>
      isReleaseAhead(previous, today) && previous.label === release.label,
    (previous, release) =>
      isReleaseAhead(previous, today) && isReleaseAhead(release, today),
  ];
  const matches = new Map<ReRelease, KnownRun>();
  const unmatched = new Set(known);
  for (const isMatch of criteria) {
    for (const run of unmatched) {
      const release = current.find(
        candidate => !matches.has(candidate) && isMatch(run.release, candidate),
      );
      if (!release) continue;
      matches.set(release, run);
      unmatched.delete(run);
    }
  }
  return { matches, unmatched };
}

export function compareReReleases(
  known: KnownRun[],
  { film, today, version }: PlanContext,
): Comparison<KnownRun[]> {
  const current = film.schedule.reReleases.map(({ date, label }) => ({
    date,
    label,
  }));
  const { matches, unmatched } = matchRuns(known, current, today);
  const runs: KnownRun[] = [];
  const news: AlertDetails[] = [];

  for (const { topic, release: previous } of unmatched) {
    if (!isReleaseAhead(previous, today)) continue;
    news.push({
      kind: 'rerelease',
      topic,
      release: null,
      previous,
      reason: film.withdrawalReason,
    });
  }
  for (const release of current) {
    const match = matches.get(release);
    const topic = match?.topic ?? `rerelease:${version}:${release.date}`;
    const previous = match?.release ?? null;
    const isNews = previous
      ? previous.date !== release.date
      : isReleaseAhead(release, today);
    runs.push({ topic, release });
    if (isNews) news.push({ kind: 'rerelease', topic, release, previous });
  }
  const hasRunAhead = current.some(release => isReleaseAhead(release, today));
  return { fact: hasRunAhead ? runs : [], news };
}
