import {
  type DateLocale,
  EVENT_LABELS,
  type FilmSummary,
  formatDate,
  getCountryName,
  isUpcoming,
  joinLabels,
  type TargetKey,
} from '@forereel/core';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { selectResolvedId } from '../films/mergedIds';
import { selectFilmSummaries, toFilmSummary } from '../films/summary';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';
import { toLocalDay } from '../time/zones';

/** The film, person or studio that a shared page shows. */
export interface SharedSubject {
  id: string;
  name: string;
  imageUrl: string | null;
  releaseText?: string;
}

const loadFilm = compileQuery(
  ({ id, country }: Placeholders<{ id: string; country: string }>) =>
    selectFilmSummaries(country).where(
      'films.id',
      '=',
      selectResolvedId('film', id),
    ),
);

const PROFILE_LOADERS = {
  person: compileQuery(({ id }: Placeholders<{ id: string }>) =>
    queryBuilder
      .selectFrom('people')
      .select(['id', 'name', selectFileName('photo_url').as('image_file')])
      .where('id', '=', selectResolvedId('person', id)),
  ),
  studio: compileQuery(({ id }: Placeholders<{ id: string }>) =>
    queryBuilder
      .selectFrom('studios')
      .select(['id', 'name', selectFileName('logo_url').as('image_file')])
      .where('id', '=', selectResolvedId('studio', id)),
  ),
};

/** Always names the country, since a link's preview is read far from where it was fetched. */
function formatRelease(film: FilmSummary, locale: DateLocale) {
  const { release, status, year } = film;
  if (release) {
    return joinLabels(
      EVENT_LABELS[release.type],
      formatDate(release.date, locale),
      getCountryName(release.country),
    );
  }
  if (status === 'cancelled') return 'Cancelled';
  return isUpcoming(film, locale.today) ? 'Date to be announced' : `${year}`;
}

export async function findSharedSubject(
  { db, config, clock }: ServerContext,
  { target_type, target_id: id }: TargetKey,
  country: string,
): Promise<SharedSubject | undefined> {
  if (target_type !== 'film') {
    const [row] = await PROFILE_LOADERS[target_type](db, { id });
    return (
      row && {
        id: row.id,
        name: row.name,
        imageUrl: getMediaUrl(config, 'large', row.image_file),
      }
    );
  }
  const [row] = await loadFilm(db, { id, country });
  if (!row) return undefined;
  const now = clock.now();
  const locale = { country, now, today: toLocalDay(now, 'UTC') };
  const film = toFilmSummary(config, locale, row);
  return {
    id: film.id,
    name: film.title,
    imageUrl: film.poster_url,
    releaseText: formatRelease(film, locale),
  };
}
