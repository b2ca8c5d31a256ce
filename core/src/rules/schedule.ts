import type { FilmStatus, ListedRelease, ReleaseType } from '../api/catalogue';
import type { LocalDate } from '../api/film';
import { FALLBACK_COUNTRY } from './countries';
import { compareDates, compareText, isOverYearsAfter } from './dates';
import { isCinemaRelease } from './release';
import { type SaleRow, type ScheduledSale, scheduleSales } from './ticketSales';

interface ReleaseRow {
  country: string;
  type: ReleaseType;
  date: string;
  label: string | null;
}

/** A film's release dates in every country, and its re-releases and sales in one. */
export interface ScheduleRows {
  status: FilmStatus | null;
  release_dates: readonly ReleaseRow[];
  re_releases: readonly { start_date: string; label: string | null }[];
  ticket_sales: readonly SaleRow[];
}

/** What a film's rows mean in one country. Every list starts with its earliest item. */
export interface FilmSchedule {
  /** The listed date. */
  release: ListedRelease | null;
  /** The date that countdowns run to: `release`, if it is a local or US cinema date. */
  countdown: ListedRelease | null;
  /** The local digital date. */
  digital: ListedRelease | null;
  localDates: LocalDate[];
  reReleases: LocalDate[];
  sales: ScheduledSale[];
}

/** A cinema date is a re-release when it comes over this many years after the first. */
const FIRST_RUN_YEARS = { inCountry: 1, anywhere: 5 };

const NO_ROWS = { release_dates: [], re_releases: [], ticket_sales: [] };

/** Sorts `rows`, and changes the type of each cinema date past the first run to rerelease. */
function classifyDates(rows: readonly ReleaseRow[]) {
  const sorted = [...rows].sort(
    (a, b) => compareDates(a, b) || compareText(a.country, b.country),
  );
  const cinemaRows = sorted.filter(isCinemaRelease);
  const isReRelease = ({ type, date, country }: ReleaseRow) => {
    const [first] = cinemaRows;
    if (!first || !isCinemaRelease({ type })) return false;
    const firstThere = cinemaRows.find(row => row.country === country) ?? first;
    return (
      isOverYearsAfter(date, firstThere.date, FIRST_RUN_YEARS.inCountry) ||
      isOverYearsAfter(date, first.date, FIRST_RUN_YEARS.anywhere)
    );
  };
  return sorted.map(row =>
    isReRelease(row) ? { ...row, type: 'rerelease' as const } : row,
  );
}

type ClassifiedDates = ReturnType<typeof classifyDates>;

/** Finds the earliest date of `type` in `country`, or without one, in any. */
function findEarliest(
  dates: ClassifiedDates,
  type: ListedRelease['type'],
  country?: string,
): ListedRelease | null {
  const found = dates.find(
    row => row.type === type && (!country || row.country === country),
  );
  return found ? { date: found.date, type, country: found.country } : null;
}

function findCinemaDate(dates: ClassifiedDates, country: string) {
  return (
    findEarliest(dates, 'theatrical', country) ??
    findEarliest(dates, 'limited', country)
  );
}

/** Finds the earliest of the countries' cinema dates. */
function findEarliestCinemaDate(dates: ClassifiedDates) {
  for (const { country, type } of dates) {
    const release = findCinemaDate(dates, country);
    if (release?.type === type) return release;
  }
  return null;
}

/** Sorts `rows`, and makes one of those that share a type and date. */
function mergeLocalDates(rows: LocalDate[]) {
  const merged = new Map<string, LocalDate>();
  for (const { type, date, label } of rows.sort(compareDates)) {
    const key = `${type} ${date}`;
    const labels = new Set([merged.get(key)?.label, label].filter(Boolean));
    merged.set(key, { type, date, label: [...labels].join(', ') || null });
  }
  return [...merged.values()];
}

/** Decides what a film's rows mean in `country`. A cancelled film has no dates or sales. */
export function resolveSchedule(
  rows: ScheduleRows,
  country: string,
): FilmSchedule {
  const { release_dates, re_releases, ticket_sales } =
    rows.status === 'cancelled' ? NO_ROWS : rows;
  const dates = classifyDates(release_dates);
  const countdown =
    findCinemaDate(dates, country) ?? findCinemaDate(dates, FALLBACK_COUNTRY);
  const digital = findEarliest(dates, 'digital', country);
  const release =
    countdown ??
    digital ??
    findEarliest(dates, 'digital', FALLBACK_COUNTRY) ??
    findEarliestCinemaDate(dates) ??
    findEarliest(dates, 'digital');

  const localDates = mergeLocalDates([
    ...re_releases.map(({ start_date, label }): LocalDate => ({
      type: 'rerelease',
      date: start_date,
      label,
    })),
    ...dates.filter(row => row.country === country),
  ]);
  const reReleases = localDates.filter(row => row.type === 'rerelease');
  // A limited release and the wide one after it are one run. Without either, the listed date stands in.
  const lastOpening = [...(release ? [release] : []), ...localDates]
    .filter(({ type }) => type !== 'rerelease' && isCinemaRelease({ type }))
    .at(-1);
  return {
    release,
    countdown,
    digital,
    localDates,
    reReleases,
    sales: scheduleSales(ticket_sales, lastOpening, reReleases),
  };
}
