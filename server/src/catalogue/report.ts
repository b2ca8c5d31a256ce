import { formatCount } from '@forereel/core';
import { SECOND_MS } from '../time/durations';
import { formatProblem, type Problem } from './problems';
import type { ChangeCounts, TableName } from './types';

/** `count` of the `total` stored items were removed, merged, withdrawn, moved or renamed. */
export interface SweepingChange {
  subject: string;
  count: number;
  total: number;
}

export interface UserImpact {
  followCount: number;
  saveCount: number;
  /** The alerts that would be sent at once. */
  alertCount: number;
  /** The users who would get them. */
  userCount: number;
}

export interface ImportReport {
  changes: Partial<Record<TableName | 'media', ChangeCounts>>;
  /** What makes the import need --force, unless that was given. */
  sweepingChanges: SweepingChange[];
  warnings: Problem[];
  /** Only a dry run has it. */
  impact?: UserImpact;
  /** Includes searchDurationMs. */
  durationMs: number;
  searchDurationMs: number;
}

function formatCounts([name, counts]: [string, ChangeCounts]) {
  const parts = Object.entries(counts).map(
    ([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`,
  );
  return `${name}: ${parts.join(', ')}`;
}

function formatSeconds(durationMs: number) {
  return `${(durationMs / SECOND_MS).toFixed(2)} s`;
}

export function formatImpact({
  followCount,
  saveCount,
  alertCount,
}: UserImpact) {
  return `It would affect ${formatCount(followCount, 'follow')} and ${formatCount(saveCount, 'save')}, and send ${formatCount(alertCount, 'alert')}.`;
}

export function formatSweepingChanges(changes: SweepingChange[]) {
  const shares = changes.map(
    ({ subject, count, total }) =>
      `${count.toLocaleString('en')} of ${total.toLocaleString('en')} ${subject}`,
  );
  return `it needs --force, since it removes, merges, moves or renames ${shares.join(' and ')}.`;
}

function formatOutcome({ changes, sweepingChanges, impact }: ImportReport) {
  if (impact) {
    const people = impact.userCount === 1 ? 'person' : 'people';
    return [
      `Dry run: nothing was saved. ${impact.userCount} ${people} would be alerted.`,
      formatImpact(impact),
      ...(sweepingChanges.length > 0
        ? [`Warning: ${formatSweepingChanges(sweepingChanges)}`]
        : []),
    ].join('\n');
  }
  const hasChanges = Object.values(changes).some(
    ({ added, updated, removed, merged = 0 }) =>
      added + updated + removed + merged > 0,
  );
  return hasChanges ? 'Imported.' : 'Imported. Nothing changed.';
}

export function formatReport(report: ImportReport) {
  return [
    formatOutcome(report),
    ...Object.entries(report.changes).map(formatCounts),
    ...report.warnings.map(warning => `Warning: ${formatProblem(warning)}`),
    `Took ${formatSeconds(report.durationMs)} (search index: ${formatSeconds(report.searchDurationMs)}).`,
  ].join('\n');
}
