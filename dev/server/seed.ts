import { rm } from 'node:fs/promises';
import { importCatalogue } from '@forereel/server/catalogue/importCatalogue';
import type { ServerContext } from '@forereel/server/context';
import { createTemporaryDirectory } from '@forereel/server/test/support/catalogue';
import { toLocalDay } from '@forereel/server/time/zones';
import { writeDevCatalogue } from '../catalogue';

/** Imports the invented catalogue unless the database already has it. */
export async function loadDevCatalogue(
  context: ServerContext,
  timezone: string,
) {
  const loadedFilm = await context.db
    .selectFrom('films')
    .select('id')
    .where('id', '=', 'salt-meridian')
    .executeTakeFirst();
  if (loadedFilm) return;

  console.log('Drawing and importing the development catalogue...');
  const directory = await createTemporaryDirectory();
  try {
    await writeDevCatalogue(
      directory,
      toLocalDay(context.clock.now(), timezone),
    );
    await importCatalogue(context, directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
