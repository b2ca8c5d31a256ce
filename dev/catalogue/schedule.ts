import { addDays } from '@forereel/core';
import dayjs from 'dayjs';
import { RE_RELEASES, type SourceFilm } from './source';

/** Days between the US theatrical date and each country's, per rollout. */
const COUNTRY_DELAYS: Record<SourceFilm['rollout'], Record<string, number>> = {
  global: { US: 0, GB: 0, FR: 0, DE: 0, JP: 0, AU: 0, CA: 0 },
  major: { US: 0, GB: 0, FR: 0, DE: 0 },
  staggered: { US: 0, GB: 7, FR: 12, DE: 20 },
  us: { US: 0 },
  digital: { US: 0 },
};

const CINEMA_CHAINS = [
  {
    country: 'US',
    chain: 'Starlane Cinemas',
    origin: 'https://starlane.example.com',
  },
  {
    country: 'GB',
    chain: 'Albion Screens',
    origin: 'https://albion.example.com',
  },
];

/** Resolves a `release` cell to a day, a month or a year. */
export function resolveReleaseDate(
  release: string,
  today: string,
  delayDays = 0,
): string {
  const [unit, count] = release.split('+');
  if (unit === 'month' || unit === 'year') {
    return dayjs(today)
      .add(Number(count), unit)
      .format(unit === 'month' ? 'YYYY-MM' : 'YYYY');
  }
  return addDays(today, Number(release) + delayDays);
}

function listTheatricalDates({ release, rollout }: SourceFilm, today: string) {
  if (release === undefined) return [];
  return Object.entries(COUNTRY_DELAYS[rollout]).map(
    ([country, delayDays]) => ({
      country,
      type: 'theatrical',
      date: resolveReleaseDate(release, today, delayDays),
    }),
  );
}

/** The `digital` rollout skips cinemas outside the US, but not home release. */
export function listDigitalCountries({ rollout }: SourceFilm): string[] {
  return Object.keys(COUNTRY_DELAYS[rollout === 'digital' ? 'major' : rollout]);
}

function listDigitalDates(film: SourceFilm, today: string) {
  if (film.digital === undefined) return [];
  const date = addDays(today, film.digital);
  return listDigitalCountries(film).map(country => ({
    country,
    type: 'digital',
    date,
  }));
}

export function buildReleaseDateRows(film: SourceFilm, today: string) {
  return [
    ...listTheatricalDates(film, today),
    ...listDigitalDates(film, today),
  ].map(release => ({ film_id: film.id, ...release, source: 'Distributor' }));
}

export function buildTicketSaleRows(
  { id, tickets, rollout }: SourceFilm,
  today: string,
) {
  if (tickets === undefined) return [];
  return CINEMA_CHAINS.filter(
    ({ country }) => country in COUNTRY_DELAYS[rollout],
  ).map(({ country, chain, origin }) => ({
    film_id: id,
    country,
    on_sale_at: `${addDays(today, tickets)}T14:00:00Z`,
    ticket_url: `${origin}/films/${id}`,
    chain,
  }));
}

export function buildReReleaseRows(today: string) {
  return RE_RELEASES.flatMap(({ film_id, start, label, countries }) =>
    countries.map(country => ({
      film_id,
      country,
      start_date: addDays(today, start),
      label,
    })),
  );
}
