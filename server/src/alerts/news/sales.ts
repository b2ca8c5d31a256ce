import { listFirstSales, type ScheduledSale } from '@forereel/core';
import type { PlanContext } from '../planning/types';
import type { Facts, SaleOpening } from '../types';
import type { Comparison } from './types';

type KnownSale = Facts['sales'][number];

/** A sale keeps its identity when its time moves within the run, or when its format is renamed. */
function findKnownSale(
  known: KnownSale[],
  sale: ScheduledSale,
  sales: ScheduledSale[],
) {
  const openingTime = sale.on_sale_at.toISOString();
  return known.find(({ format, on_sale_at, last_day }) =>
    format === sale.format
      ? openingTime.slice(0, 10) <= last_day
      : on_sale_at === openingTime &&
        sales.every(other => other.format !== format),
  );
}

export function listOpenedSales(known: KnownSale[], now: Date) {
  return known.filter(sale => new Date(sale.on_sale_at) <= now);
}

/** Lists the openings that the user has not been shown. Formats that open together share one. */
export function listUntoldOpenings(
  known: KnownSale[],
  { film, now }: PlanContext,
) {
  const opened = listOpenedSales(known, now);
  const openings: SaleOpening[] = [];
  for (const sale of listFirstSales(film.sales)) {
    if (findKnownSale(opened, sale, film.sales)) continue;
    const on_sale_at = sale.on_sale_at.toISOString();
    const opening = openings.find(other => other.on_sale_at === on_sale_at);
    if (!opening) {
      openings.push({ on_sale_at, formats: [sale.format], chain: sale.chain });
      continue;
    }
    opening.formats = [...opening.formats, sale.format].sort();
    if (opening.chain !== sale.chain) opening.chain = '';
  }
  return openings;
}

export function compareSales(
  known: KnownSale[],
  context: PlanContext,
): Comparison<KnownSale[]> {
  const { film, now } = context;
  // An opened sale stays known after its removal, so that its return is not news.
  const opened = listOpenedSales(known, now).map(sale => ({ ...sale }));
  const added: KnownSale[] = [];
  for (const sale of listFirstSales(film.sales)) {
    const { format, last_day } = sale;
    const match = findKnownSale(opened, sale, film.sales);
    if (match) Object.assign(match, { format, last_day });
    else {
      added.push({
        format,
        last_day,
        on_sale_at: sale.on_sale_at.toISOString(),
      });
    }
  }
  return {
    fact: [...opened, ...added],
    news: listUntoldOpenings(known, context)
      .filter(opening => new Date(opening.on_sale_at) <= now)
      .map(opening => ({ kind: 'tickets', ...opening })),
  };
}
