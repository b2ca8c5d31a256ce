import type { Contribution, Role } from '../api/catalogue';
import type { FilmLink } from '../api/feed';

/** The key crew's jobs, in the order of a film's page. */
const KEY_JOBS = [
  'director',
  'screenplay',
  'writer',
  'story',
  'novel',
  'original music composer',
  'music composer',
  'composer',
  'music',
  'director of photography',
  'cinematographer',
  'cinematography',
  'editor',
  'producer',
];

const JOB_RANKS = new Map(KEY_JOBS.map((job, index) => [job, index]));

const LINK_RANKS: Record<Role | FilmLink['target_type'], number> = {
  film: 0,
  director: 1,
  actor: 2,
  studio: 3,
  writer: 4,
  producer: 5,
  other: 6,
  person: 6,
};

function getJobRank(job: string) {
  return JOB_RANKS.get(job.toLowerCase()) ?? KEY_JOBS.length;
}

/** Puts key jobs first, and keeps the order of the rest. */
export function sortJobs(jobs: readonly string[]) {
  return [...jobs].sort((a, b) => getJobRank(a) - getJobRank(b));
}

/** Returns a credit's position among the key crew, or null if it is not of the key crew. */
export function getKeyCrewRank({ role, jobs, minor_kind }: Contribution) {
  // Every director and writer is key crew, but not every kind of producer.
  const isRankedByRole = role !== 'producer' || jobs.length === 0;
  const rank = Math.min(
    ...(isRankedByRole ? [role, ...jobs] : jobs).map(getJobRank),
  );
  return minor_kind || rank === KEY_JOBS.length ? null : rank;
}

/** Sorts a film's links by precedence, so that the first gives the reason. Minor credits come last. */
export function sortLinks<Link extends Omit<FilmLink, 'name' | 'jobs'>>(
  links: readonly Link[],
) {
  const getRank = (link: Link) => LINK_RANKS[link.role ?? link.target_type];
  return [...links].sort(
    (a, b) =>
      Number(a.minor_kind !== null) - Number(b.minor_kind !== null) ||
      getRank(a) - getRank(b) ||
      (a.target_id < b.target_id ? -1 : 1),
  );
}
