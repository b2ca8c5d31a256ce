import { addDays, compareText, getLastDay, isOverYearsAfter } from './dates';

/** A cinema run is taken to last this long after it opens. */
export const CINEMA_RUN_DAYS = 30;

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
  /** The last day of the run that the sale is for. */
  last_day: string;
}

/** Assigns each sale to the first run, unless that is over and a re-release opens within a year. */
export function scheduleSales(
  rows: readonly SaleRow[],
  firstRun: { date: string } | null,
  reReleases: readonly { date: string }[],
) {
  const getRunEnd = (date: string) =>
    addDays(getLastDay(date), CINEMA_RUN_DAYS);
  return rows
    .map(({ chain, format, ticket_url, on_sale_at }): ScheduledSale => {
      const opening = new Date(on_sale_at);
      const day = opening.toISOString().slice(0, 10);
      const isForFirstRun = firstRun && getRunEnd(firstRun.date) >= day;
      const reRelease = isForFirstRun
        ? undefined
        : reReleases.find(
            ({ date }) =>
              getRunEnd(date) >= day && !isOverYearsAfter(date, day, 1),
          );
      return {
        chain,
        format,
        ticket_url,
        on_sale_at: opening,
        re_release_date: reRelease?.date ?? null,
        last_day: getRunEnd(
          isForFirstRun ? firstRun.date : (reRelease?.date ?? day),
        ),
      };
    })
    .sort(
      (a, b) =>
        a.on_sale_at.getTime() - b.on_sale_at.getTime() ||
        compareText(a.format, b.format) ||
        compareText(a.chain, b.chain),
    );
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
