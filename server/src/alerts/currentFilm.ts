import {
  getFilmYear,
  isCinemaRelease,
  listCurrentSales,
  type ListedRelease,
  resolveSchedule,
  STREAMING_OFFER_KINDS,
} from '@forereel/core';
import { type Expression, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { queryBuilder } from '../database/compiledQuery';
import { selectScheduleColumns } from '../films/scheduleRows';
import type { SaleOpening, WithdrawalReason } from './types';

/** The input of toCurrentFilm, which is null for a removed film. */
export function selectCurrentFilm(
  filmId: Expression<string>,
  country: Expression<string>,
) {
  return jsonObjectFrom(
    queryBuilder
      .selectFrom('films')
      .select(({ selectFrom }) => [
        'films.year',
        ...selectScheduleColumns(country),
        jsonArrayFrom(
          selectFrom('watch_offers')
            .select('service_name')
            .distinct()
            .whereRef('film_id', '=', 'films.id')
            .where('country', '=', country)
            .where('kind', 'in', STREAMING_OFFER_KINDS.map(sql.lit))
            .orderBy('service_name'),
        ).as('offers'),
      ])
      .where('films.id', '=', filmId),
  );
}

type CurrentFilmRow = ReturnType<typeof selectCurrentFilm>['expressionType'];

/** Returns what the film's page says in `country`, in the terms that alerts use. */
export function toCurrentFilm(
  row: CurrentFilmRow,
  country: string,
  today: string,
) {
  const film = row ?? {
    year: null,
    status: null,
    release_dates: [],
    re_releases: [],
    ticket_sales: [],
    offers: [],
  };
  const schedule = resolveSchedule(film, country);
  const { release } = schedule;
  const cinema = release && isCinemaRelease(release) ? release : null;
  const withdrawalReason: WithdrawalReason = row
    ? (row.status ?? 'withdrawn')
    : 'removed';
  return {
    schedule,
    cinema,
    digital: cinema ? schedule.digital : release,
    sales: listCurrentSales(schedule, today),
    services: film.offers.map(offer => offer.service_name),
    year: getFilmYear(film),
    withdrawalReason,
  };
}

export type CurrentFilm = ReturnType<typeof toCurrentFilm>;

/** A limited date that becomes a theatrical one on the same day is the same date. */
export function isSameRelease(
  a: ListedRelease | null,
  b: ListedRelease | null,
) {
  return a?.date === b?.date && a?.country === b?.country;
}

/** Lists the current sales that `opening` stands for, those of its chain first. */
export function listSalesOfOpening(
  { sales }: CurrentFilm,
  opening: SaleOpening,
) {
  const isOtherChain = (sale: { chain: string }) =>
    Number(sale.chain !== opening.chain);
  return sales
    .filter(
      sale =>
        opening.formats.includes(sale.format) ||
        sale.on_sale_at.toISOString() === opening.on_sale_at,
    )
    .sort((a, b) => isOtherChain(a) - isOtherChain(b));
}
