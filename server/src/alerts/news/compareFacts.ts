import type { PlanContext } from '../planning/types';
import type { AlertDetails, Facts } from '../types';
import { compareReleases } from './dates';
import { compareReReleases } from './reReleases';
import { compareSales } from './sales';
import { compareServices } from './streaming';
import type { Comparison } from './types';

export const NO_FACTS: Facts = {
  cinema: null,
  digital: null,
  re_releases: [],
  sales: [],
  services: [],
};

const COMPARATORS: {
  [Name in keyof Facts]: (
    known: Facts[Name],
    context: PlanContext,
  ) => Comparison<Facts[Name]>;
} = {
  cinema: (known, context) => compareReleases('cinema', known, context),
  digital: (known, context) => compareReleases('digital', known, context),
  re_releases: compareReReleases,
  sales: compareSales,
  services: compareServices,
};

/** Compares what the user was last shown with what is now so. An omitted fact gives no news. */
export function compareFacts(known: Partial<Facts>, context: PlanContext) {
  const news: AlertDetails[] = [];

  function compareFact<Name extends keyof Facts>(name: Name) {
    const comparison = COMPARATORS[name](
      known[name] ?? NO_FACTS[name],
      context,
    );
    if (name in known) news.push(...comparison.news);
    return comparison.fact;
  }

  const facts: Facts = {
    cinema: compareFact('cinema'),
    digital: compareFact('digital'),
    re_releases: compareFact('re_releases'),
    sales: compareFact('sales'),
    services: compareFact('services'),
  };
  return { facts, news };
}

/** A film's announcement, cancellation or removal is one alert, however many dates it has. */
export function condenseNews(news: AlertDetails[], { film }: PlanContext) {
  if (film.withdrawalReason !== 'withdrawn') return news.slice(0, 1);
  const announcement = news.find(({ kind }) => kind === 'announced');
  return news.filter(
    details => details.kind !== 'announced' || details === announcement,
  );
}
