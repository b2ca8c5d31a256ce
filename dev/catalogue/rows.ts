import { createRandom } from '../art/random';
import { buildCreditRows } from './credits';
import {
  getLogoPath,
  getPortraitPath,
  getPosterPath,
  TRAILER_PATH,
} from './mediaPaths';
import {
  buildReleaseDateRows,
  buildReReleaseRows,
  buildTicketSaleRows,
  listDigitalCountries,
  resolveReleaseDate,
} from './schedule';
import {
  FILMS,
  PEOPLE,
  SERVICES,
  STUDIOS,
  type SourceFilm,
  SUPPORTING_PEOPLE,
} from './source';

/** Films at or above this popularity are carried by every service. */
const WIDE_AVAILABILITY_POPULARITY = 80;
const SUPPORTING_POPULARITY = 5;
/** Far above the ids that IMDb has assigned. */
const FIRST_IMDB_NUMBER = 990_000_001;

/** An unreleased film has only the votes of preview audiences. */
function estimateVoteCount(film: SourceFilm): number {
  const isReleased = film.release?.includes('-');
  return Math.round(film.popularity ** 3 / (isReleased ? 11 : 735));
}

function buildFilmRow(film: SourceFilm, today: string) {
  return {
    id: film.id,
    title: film.title,
    original_title: film.original_title,
    year: film.release && resolveReleaseDate(film.release, today).slice(0, 4),
    synopsis: film.synopsis,
    runtime_min: film.runtime_min,
    genres: film.genres.join('|'),
    rating_avg: film.rating,
    rating_votes: film.rating && estimateVoteCount(film),
    poster_url: film.poster && getPosterPath(film.id),
    trailer_url: film.omit === 'trailer' ? undefined : TRAILER_PATH,
    studio_ids: film.studios.join('|'),
    popularity: film.popularity,
    imdb_id: `tt${FIRST_IMDB_NUMBER + FILMS.indexOf(film)}`,
    aliases: film.aliases,
    status: film.status,
  };
}

function buildWatchOfferRows(film: SourceFilm) {
  if (film.digital === undefined || film.digital > 0) return [];
  const random = createRandom(film.id);
  const services = SERVICES.filter(
    () =>
      film.popularity >= WIDE_AVAILABILITY_POPULARITY ||
      random.nextBoolean(0.6),
  );
  return services.flatMap(service =>
    listDigitalCountries(film)
      .filter(country => service.countries.includes(country))
      .flatMap(country =>
        service.kinds.map(kind => ({
          film_id: film.id,
          country,
          service_name: service.name,
          kind,
          logo_url: getLogoPath(service.id),
          url: service.origin && `${service.origin}/${kind}/${film.id}`,
        })),
      ),
  );
}

function buildPersonRows() {
  const leadingRows = PEOPLE.map(person => ({
    id: person.id,
    name: person.name,
    photo_url: person.omit === 'photo' ? undefined : getPortraitPath(person.id),
    professions: person.professions.join('|'),
    popularity: person.popularity,
    aliases: person.aliases,
    biography: person.biography,
  }));
  const supportingRows = SUPPORTING_PEOPLE.map(({ person_id, name }) => ({
    id: person_id,
    name,
    popularity: SUPPORTING_POPULARITY,
  }));
  return [...leadingRows, ...supportingRows];
}

/** Returns the rows of each catalogue file, keyed by the file's base name. */
export function buildCatalogueRows(today: string) {
  return {
    people: buildPersonRows(),
    studios: STUDIOS.map(studio => ({
      id: studio.id,
      name: studio.name,
      logo_url: studio.emblem && getLogoPath(studio.id),
      popularity: studio.popularity,
      aliases: studio.aliases,
    })),
    films: FILMS.map(film => buildFilmRow(film, today)),
    credits: buildCreditRows(),
    release_dates: FILMS.flatMap(film => buildReleaseDateRows(film, today)),
    ticket_sales: FILMS.flatMap(film => buildTicketSaleRows(film, today)),
    re_releases: buildReReleaseRows(today),
    watch_offers: FILMS.flatMap(buildWatchOfferRows),
  };
}
