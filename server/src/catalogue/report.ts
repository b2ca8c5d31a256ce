import { SECOND_MS } from '../time/durations';
import { formatProblem, type Problem } from './problems';
import type { ChangeCounts, TableName } from './types';

export interface ImportReport {
  isDryRun: boolean;
  changes: Partial<Record<TableName | 'media', ChangeCounts>>;
  warnings: Problem[];
  /** The users who would be alerted at once. Only a dry run counts them. */
  alertedUserCount?: number;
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

function formatOutcome({ isDryRun, changes, alertedUserCount }: ImportReport) {
  if (isDryRun) {
    const people = alertedUserCount === 1 ? 'person' : 'people';
    return `Dry run: nothing was saved. ${alertedUserCount} ${people} would be alerted.`;
  }
  const hasChanges = Object.values(changes).some(
    counts => counts.added + counts.updated + counts.removed > 0,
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
