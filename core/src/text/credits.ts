import type { Contribution, MinorCreditKind, Role } from '../api/catalogue';
import type { FilmLink } from '../api/feed';
import { sortJobs } from '../rules/credits';

export const ROLE_LABELS: Record<Role, string> = {
  director: 'Director',
  actor: 'Actor',
  writer: 'Writer',
  producer: 'Producer',
  other: 'Crew',
};

const MINOR_CREDIT_LABELS: Record<MinorCreditKind, string> = {
  archive_footage: 'Archive footage',
  archive_sound: 'Archive sound',
  thanks: 'Thanks',
  dedication: 'Dedication',
  self: 'Self',
};

const MAX_REASON_JOBS = 2;

/** Catalogues have several names for the job that people call Composer. */
function formatJob(job: string) {
  return /^(original )?music( composer)?$/i.test(job) ? 'Composer' : job;
}

export function formatProfession(roleOrJob: string) {
  return Object.hasOwn(ROLE_LABELS, roleOrJob)
    ? ROLE_LABELS[roleOrJob as Role]
    : formatJob(roleOrJob);
}

/** Names what a credit is for: "Composer", "Archive footage" or, without a job, its role. */
export function listCreditLabels({
  role,
  jobs,
  minor_kind,
}: Omit<Contribution, 'characters'>) {
  if (minor_kind) return [MINOR_CREDIT_LABELS[minor_kind]];
  return jobs.length > 0 ? sortJobs(jobs).map(formatJob) : [ROLE_LABELS[role]];
}

export function formatReason({
  target_type,
  name,
  role,
  jobs,
  minor_kind,
}: FilmLink) {
  if (target_type === 'film') return 'Followed film';
  const labels = role
    ? listCreditLabels({ role, jobs, minor_kind })
    : ['Studio'];
  return `Because you follow ${name} (${labels.slice(0, MAX_REASON_JOBS).join(', ')})`;
}
