import { createFollow } from '@/store/writes';
import { FILM } from './responses';

export const DANA_LINK = {
  target_type: 'person',
  target_id: 'Dana',
  name: 'Dana',
  role: 'director',
  jobs: [],
  minor_kind: null,
};

/** A film summary whose id is its title. */
export function createFilm(title: string, date = FILM.theatrical_date) {
  return {
    ...FILM,
    id: title,
    title,
    theatrical_date: date,
    release: { ...FILM.release, date },
  };
}

export function createFeedItem(film, links = [DANA_LINK]) {
  return {
    ...film,
    reason: 'Because you follow Dana (Director)',
    links,
    news: null,
  };
}

export function createCalendarEntry(film, fields = {}) {
  return {
    id: `theatrical:${film.id}`,
    type: 'theatrical',
    date: film.theatrical_date,
    time: null,
    country: 'GB',
    is_us_fallback: false,
    label: null,
    format: null,
    film_id: film.id,
    title: film.title,
    poster_thumbnail_url: null,
    next_reminder: null,
    links: [DANA_LINK],
    ...fields,
  };
}

export function createAlert(film, fields = {}) {
  return {
    id: '00000000-0000-0000-0000-000000000001',
    film_id: film.id,
    kind: 'announced',
    state: 'current',
    fire_at: '2027-01-07T09:00:00.000Z',
    date: '2027-01-07',
    is_read: false,
    label: 'New date',
    headline: `${film.title} has a date`,
    detail: 'In cinemas soon',
    ticket_url: null,
    film_title: film.title,
    poster_thumbnail_url: null,
    ...fields,
  };
}

/** Makes `server` answer GET `path` with its default body overridden by `fields`. */
export function serveFields(server, path: string, fields: object) {
  server.handlers[`GET ${path}`] = ({ defaultBody }) => ({
    ...defaultBody,
    ...fields,
  });
}

/** Makes `films` the feed and calendar of a user who follows Dana. */
export function serveFeed(server, films, libraryFields = {}) {
  serveFields(server, '/feed', {
    coming_soon: films.map(film => createFeedItem(film)),
  });
  serveFields(server, '/calendar', {
    items: films.map(film => createCalendarEntry(film)),
  });
  serveFields(server, '/library', {
    follows: [createFollow('person', 'Dana', 'Dana', null)],
    ...libraryFields,
  });
}
