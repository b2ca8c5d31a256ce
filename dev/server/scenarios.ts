import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addDays } from '@forereel/core';
import { importCatalogue } from '@forereel/server/catalogue/importCatalogue';
import {
  importRows,
  writeCatalogueDirectory,
} from '@forereel/server/test/support/catalogue';
import { DAY_MS, HOUR_MS } from '@forereel/server/time/durations';
import { toInstant, toLocalDay } from '@forereel/server/time/zones';
import { sql } from 'kysely';
import { renderPoster } from '../art/poster';
import type { DevBackend } from './backend';

const FILM_ID_PREFIX = 'announced-';
const TITLES = [
  'The Glass Orchard',
  'Harbour of Echoes',
  'Eleven Winters',
  'A Borrowed Sky',
  'The Tin Parade',
];

/** The settings of the user who signed in last, whom the scenarios are aimed at. */
function getLatestUser({ context }: DevBackend) {
  return context.db
    .selectFrom('sessions')
    .innerJoin('settings', 'settings.user_id', 'sessions.user_id')
    .select(['settings.user_id', 'country', 'timezone', 'reminder_time'])
    .orderBy('expires_at', 'desc')
    .executeTakeFirstOrThrow(() => new Error('Sign in first.'));
}

async function getAnnouncedFilm({ context }: DevBackend) {
  const { rows } = await sql<{
    film_id: string;
    country: string;
    date: string;
  }>`
    select film_id, country, date from release_dates
    where starts_with(film_id, ${FILM_ID_PREFIX}) order by film_id desc limit 1
  `.execute(context.db);
  if (!rows[0]) throw new Error('Announce a film first.');
  return rows[0];
}

async function announceFilm(backend: DevBackend) {
  const { context } = backend;
  const { user_id, country, timezone } = await getLatestUser(backend);
  const { target_id } = await context.db
    .selectFrom('follows')
    .select('target_id')
    .where('user_id', '=', user_id)
    .where('target_type', '=', 'person')
    .orderBy('created_at', 'desc')
    .executeTakeFirstOrThrow(() => new Error('Follow a person first.'));

  const id = `${FILM_ID_PREFIX}${Date.now()}`;
  const title = TITLES[Date.now() % TITLES.length] ?? id;
  const date = addDays(toLocalDay(context.clock.now(), timezone), 45);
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
  const film = await getAnnouncedFilm(backend);
  await importRows(backend.context, {
    release_dates: [
      { ...film, type: 'theatrical', date: addDays(film.date, 14) },
    ],
  });
}

async function openTicketSales(backend: DevBackend) {
  const { film_id, country } = await getAnnouncedFilm(backend);
  const on_sale_at = backend.context.clock.now().toISOString();
  await importRows(backend.context, {
    ticket_sales: [
      {
        film_id,
        country,
        on_sale_at,
        ticket_url: 'https://example.com/tickets',
        chain: 'Lantern Cinemas',
      },
    ],
  });
}

export function setClock(backend: DevBackend, instant: Date) {
  backend.updateState({ clockOffsetMs: instant.getTime() - Date.now() });
}

async function advanceToOpeningDay(backend: DevBackend) {
  const { date } = await getAnnouncedFilm(backend);
  const { reminder_time, timezone } = await getLatestUser(backend);
  setClock(backend, toInstant(date, reminder_time, timezone));
}

async function advanceToNextReminder(backend: DevBackend) {
  const { user_id } = await getLatestUser(backend);
  const { fire_at } = await backend.context.db
    .selectFrom('reminders')
    .select('fire_at')
    .where('user_id', '=', user_id)
    .where('status', '=', 'pending')
    .orderBy('fire_at')
    .executeTakeFirstOrThrow(() => new Error('No reminder is pending.'));
  setClock(backend, fire_at);
}

function advanceClock(backend: DevBackend, milliseconds: number) {
  backend.updateState({
    clockOffsetMs: backend.state.clockOffsetMs + milliseconds,
  });
}

type Scenario = (backend: DevBackend) => unknown;

export const CATALOGUE_SCENARIOS: Record<string, Scenario> = {
  'Announce a film': announceFilm,
  'Move its date': moveDate,
  'Open its ticket sales': openTicketSales,
};

export const CLOCK_SCENARIOS: Record<string, Scenario> = {
  'Go to the next reminder': advanceToNextReminder,
  'Go to its opening day': advanceToOpeningDay,
  'Add an hour': backend => advanceClock(backend, HOUR_MS),
  'Add a day': backend => advanceClock(backend, DAY_MS),
  'Reset the clock': backend => backend.updateState({ clockOffsetMs: 0 }),
};
