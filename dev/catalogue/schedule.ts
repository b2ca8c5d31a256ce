import { addDays } from '@forereel/core';
import dayjs from 'dayjs';
import { getCertification } from './certifications';
import {
  EXTRA_DATES,
  RE_RELEASES,
  type SourceFilm,
  TICKET_SELLERS,
} from './source';

const FRIDAY = 5;

/** Days between the first theatrical date and each country's, per rollout. */
const COUNTRY_DELAYS: Record<SourceFilm['rollout'], Record<string, number>> = {
  global: { US: 0, GB: 0, FR: 0, DE: 0, JP: 0, AU: 0, CA: 0 },
  major: { US: 0, GB: 0, FR: 0, DE: 0 },
  staggered: { US: 0, GB: 7, FR: 12, DE: 20 },
  us: { US: 0 },
  digital: { US: 0 },
  japan: { JP: 0 },
  france: { FR: 0 },
  china: { CN: 0 },
};

/** Rounds away from today, so that a film is upcoming or released on any weekday. */
function roundToFriday(dayOffset: number, today: string): number {
  const weekday = dayjs(today).add(dayOffset, 'day').day();
  return dayOffset < 0
    ? dayOffset - ((weekday - FRIDAY + 7) % 7)
    : dayOffset + ((FRIDAY - weekday + 7) % 7);
}

/** Resolves a `release` cell to a day, a month or a year. */
export function resolveReleaseDate(
  release: string,
  today: string,
  delayDays = 0,
): string {
  const [unit, count] = release.split(/(?=[+-])/);
  if (unit === 'month' || unit === 'year') {
    return dayjs(today)
      .add(Number(count), unit)
      .format(unit === 'month' ? 'YYYY-MM' : 'YYYY');
  }
  const dayOffset =
    unit === 'day' ? Number(count) : roundToFriday(Number(release), today);
  return addDays(today, dayOffset + delayDays);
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

function listExtraDates({ id, release }: SourceFilm, today: string) {
  if (release === undefined) return [];
  return EXTRA_DATES.filter(({ film_id }) => film_id === id).flatMap(
    ({ type, offset, label, countries }) =>
      countries.map(country => ({
        country,
        type,
        date: resolveReleaseDate(release, today, offset),
        label,
      })),
  );
}

export function buildReleaseDateRows(film: SourceFilm, today: string) {
  return [
    ...listTheatricalDates(film, today),
    ...listDigitalDates(film, today),
    ...listExtraDates(film, today),
  ].map(release => ({
    film_id: film.id,
    label: '',
    ...release,
    certification:
      release.type === 'premiere'
        ? undefined
        : getCertification(film, release.country),
    source: 'Distributor',
  }));
}

export function buildTicketSaleRows(
  { id, tickets, rollout, popularity }: SourceFilm,
  today: string,
) {
  if (tickets === undefined) return [];
  return TICKET_SELLERS.filter(
    seller =>
      seller.country in COUNTRY_DELAYS[rollout] &&
      popularity >= seller.min_popularity,
  ).map(({ country, chain, format, delay, origin }) => ({
    film_id: id,
    country,
    on_sale_at: `${addDays(today, tickets + delay)}T14:00:00Z`,
    ticket_url: `${origin}/films/${id}`,
    chain,
    format,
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
