import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addDays } from '@forereel/core';
import { processFilmChanges } from '@forereel/server/alerts/filmChanges';
import { importCatalogue } from '@forereel/server/catalogue/importCatalogue';
import {
  importRows,
  writeCatalogueDirectory,
} from '@forereel/server/test/support/catalogue';
import { addMilliseconds, MINUTE_MS } from '@forereel/server/time/durations';
import { toLocalDay } from '@forereel/server/time/zones';
import { renderPoster } from '../../art/poster';
import type { DevBackend } from '../backend';
import { setClock } from './clock';
import {
  FILM_ID_PREFIX,
  findOpeningDay,
  getAnnouncedFilm,
  getLatestUser,
  type Scenario,
} from './subjects';

const TITLES = [
  'The Glass Orchard',
  'Harbour of Echoes',
  'Eleven Winters',
  'A Borrowed Sky',
  'The Tin Parade',
];

async function getFutureDay(backend: DevBackend, dayCount: number) {
  const { timezone } = await getLatestUser(backend);
  return addDays(toLocalDay(backend.context.clock.now(), timezone), dayCount);
}

/** Imports `rows` of one file for the announced film in the user's country. */
async function importFilmRows(
  backend: DevBackend,
  fileName: string,
  ...rows: object[]
) {
  const film = await getAnnouncedFilm(backend);
  const key = fileName === 'films' ? { id: film.film_id } : film;
  await importRows(backend.context, {
    [fileName]: rows.map(row => ({ ...key, ...row })),
  });
}

async function announceFilm(backend: DevBackend) {
  const { context } = backend;
  const { user_id, country } = await getLatestUser(backend);
  const { target_id } = await context.db
    .selectFrom('follows')
    .select('target_id')
    .where('user_id', '=', user_id)
    .where('target_type', '=', 'person')
    .orderBy('created_at', 'desc')
    .executeTakeFirstOrThrow(() => new Error('Follow a person first.'));

  const id = `${FILM_ID_PREFIX}${Date.now()}`;
  const title = TITLES[Date.now() % TITLES.length] ?? id;
  const date = await getFutureDay(backend, 45);
  const directory = await writeCatalogueDirectory({
    films: [
      {
        id,
        title,
        genres: 'Drama',
        synopsis: 'The story is still under wraps.',
        poster_url: `${id}.jpg`,
      },
    ],
    credits: [{ film_id: id, person_id: target_id, role: 'director' }],
    release_dates: [{ film_id: id, country, type: 'theatrical', date }],
  });
  await mkdir(path.join(directory, 'media'));
  await writeFile(
    path.join(directory, 'media', `${id}.jpg`),
    await renderPoster({ id, title, genres: ['Drama'] }),
  );
  await importCatalogue(context, directory);
  await rm(directory, { recursive: true });
}

async function moveDate(backend: DevBackend) {
  const date =
    (await findOpeningDay(backend)) ?? (await getFutureDay(backend, 45));
  await importFilmRows(backend, 'release_dates', {
    type: 'theatrical',
    date: addDays(date, 14),
  });
}

function importSale(
  backend: DevBackend,
  format: string,
  opensAt = backend.context.clock.now(),
) {
  return importFilmRows(backend, 'ticket_sales', {
    on_sale_at: opensAt.toISOString(),
    ticket_url: 'https://example.com/tickets',
    chain: 'Lantern Cinemas',
    format,
  });
}

async function approachSale(backend: DevBackend) {
  const now = backend.context.clock.now();
  await importSale(backend, '70 mm', addMilliseconds(now, 20 * MINUTE_MS));
  await processFilmChanges(backend.context);
  setClock(backend, addMilliseconds(now, 5 * MINUTE_MS));
}

/** Removes the film's re-release and, unless `isCancelled`, adds one a week later. */
async function changeReRelease(
  backend: DevBackend,
  { isCancelled = false } = {},
) {
  const film = await getAnnouncedFilm(backend);
  const runs = await backend.context.db
    .selectFrom('re_releases')
    .select('start_date')
    .where(({ and }) => and(film))
    .execute();
  const start_date = addDays(
    runs[0]?.start_date ?? (await getFutureDay(backend, 200)),
    7,
  );
  await importFilmRows(
    backend,
    're_releases',
    ...runs.map(run => ({ ...run, remove: 'yes' })),
    ...(isCancelled ? [] : [{ start_date, label: "Director's cut" }]),
  );
}

async function startStreaming(backend: DevBackend) {
  const { services } = await getLatestUser(backend);
  await importFilmRows(backend, 'watch_offers', {
    service_name: services[0] ?? 'Lanternbox',
    kind: 'stream',
  });
}

export const CATALOGUE_SCENARIOS: Record<string, Scenario> = {
  'Announce a film': announceFilm,
  'Move its date': moveDate,
  'Withdraw its date': backend =>
    importFilmRows(backend, 'release_dates', { type: 'theatrical', date: '' }),
  'Open its ticket sales': backend => importSale(backend, ''),
  'Open an IMAX sale': backend => importSale(backend, 'IMAX'),
  'Open a 70 mm sale in 15 minutes (save the film first)': approachSale,
  'Add or move its re-release': backend => changeReRelease(backend),
  'Cancel its re-release': backend =>
    changeReRelease(backend, { isCancelled: true }),
  'Give it a digital date (Pro)': async backend =>
    importFilmRows(backend, 'release_dates', {
      type: 'digital',
      date: await getFutureDay(backend, 120),
    }),
  'Start streaming it (Pro)': startStreaming,
  'Cancel the film': backend =>
    importFilmRows(backend, 'films', { status: 'cancelled' }),
  'Remove the film': backend =>
    importFilmRows(backend, 'films', { remove: 'yes' }),
};
