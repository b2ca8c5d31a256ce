import {
  addDays,
  compareText,
  getLastDay,
  isOverYearsAfter,
  toIsoDay,
} from './dates';
import { isReleaseAhead } from './release';

/** A cinema run is taken to last this long after it opens. */
export const CINEMA_RUN_DAYS = 30;

/** How long before a sale its tickets_soon alert comes. */
export const TICKETS_SOON_MINUTES = 15;

/** `chain` and `format` are empty when absent. */
export interface SaleRow {
  chain: string;
  format: string;
  ticket_url: string;
  on_sale_at: string | Date;
}

export interface ScheduledSale extends SaleRow {
  on_sale_at: Date;
  /** The date of the re-release that the sale is for; null for the first run. */
  re_release_date: string | null;
  /** The last day on which the sale is shown. */
  last_day: string;
}

/** A sale is not for a run that opens over this many years after it. */
const MAX_ADVANCE_YEARS = { firstRun: 2, reRelease: 1 };

interface Run {
  date: string;
}

function getLastRunDay(date: string) {
  return addDays(getLastDay(date), CINEMA_RUN_DAYS);
}

function findRun(
  saleDay: string,
  runs: readonly Run[],
  maxAdvanceYears: number,
) {
  return runs.find(
    ({ date }) =>
      getLastRunDay(date) >= saleDay &&
      !isOverYearsAfter(date, saleDay, maxAdvanceYears),
  );
}

function compareSales(a: ScheduledSale, b: ScheduledSale) {
  return (
    a.on_sale_at.getTime() - b.on_sale_at.getTime() ||
    compareText(a.format, b.format) ||
    compareText(a.chain, b.chain)
  );
}

/** Assigns each sale to the earliest run that was not over when it opened. */
export function scheduleSales(
  rows: readonly SaleRow[],
  firstRun: Run | undefined,
  reReleases: readonly Run[],
) {
  return rows
    .map((row): ScheduledSale => {
      const on_sale_at = new Date(row.on_sale_at);
      const day = toIsoDay(on_sale_at);
      const run =
        findRun(day, firstRun ? [firstRun] : [], MAX_ADVANCE_YEARS.firstRun) ??
        findRun(day, reReleases, MAX_ADVANCE_YEARS.reRelease);
      return {
        chain: row.chain,
        format: row.format,
        ticket_url: row.ticket_url,
        on_sale_at,
        re_release_date: run && run !== firstRun ? run.date : null,
        last_day: getLastRunDay(
          run && isReleaseAhead(run, day) ? run.date : day,
        ),
      };
    })
    .sort(compareSales);
}

/** Lists the sales, open or not, whose run is not over on `today`. */
export function listCurrentSales(
  { sales }: { sales: readonly ScheduledSale[] },
  today: string,
) {
  return sales.filter(sale => sale.last_day >= today);
}

/** Lists the sales that are news: the first of each format in each run. More chains are not. */
export function listFirstSales(sales: readonly ScheduledSale[]) {
  return sales.filter(
    sale =>
      sale ===
      sales.find(
        ({ format, re_release_date }) =>
          format === sale.format && re_release_date === sale.re_release_date,
      ),
  );
}
