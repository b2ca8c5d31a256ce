import { beforeEach, describe, expect, it } from 'vitest';
import { runWithLock } from '../../src/database/locks';
import type { TestUser } from '../support/server';
import { CATALOGUE, createMerges, setUpImporter } from './support';

const { server, importFiles, selectRows, waitForBlockedImport } =
  await setUpImporter();

const TARGETS = [
  ['people', 'person', 'p1', 'p2'],
  ['studios', 'studio', 's1', 's2'],
  ['films', 'film', 'f1', 'f2'],
] as const;
const FILM_MERGE = createMerges('films', 'f1,f2');
const PERSON_MERGE = createMerges('people', 'p1,p2');

let user: TestUser;

const listFollows = async () => (await user.get('/library')).follows;
const selectFilmStates = () =>
  selectRows('select film_id, saved, hidden from film_states');

beforeEach(async () => {
  await importFiles(CATALOGUE);
  user = await server.createUser();
});

describe('a merge', () => {
  it.each(TARGETS)(
    'of %s moves a follow',
    async (table, targetType, oldId, newId) => {
      await user.follow(targetType, oldId);

      await importFiles(createMerges(table, `${oldId},${newId}`));

      expect(await listFollows()).toMatchObject([{ target_id: newId }]);
    },
  );

  it.each([
    [
      { roles: ['director'] },
      { roles: ['actor'] },
      { roles: ['director', 'actor'] },
    ],
    [{ roles: ['director'] }, {}, { roles: null }],
    [{}, { alerts: false }, { alerts: true }],
    [{ alerts: false }, { alerts: false }, { alerts: false }],
  ])(
    'combines follows with %o and %o',
    async (oldFields, newFields, expected) => {
      await user.follow('person', 'p1', oldFields);
      await user.follow('person', 'p2', newFields);

      await importFiles(PERSON_MERGE);

      expect(await listFollows()).toMatchObject([
        { target_id: 'p2', ...expected },
      ]);
    },
  );

  it('keeps a follow when the user has unfollowed its duplicate', async () => {
    await user.follow('person', 'p1');
    await user.unfollow('person', 'p2');

    await importFiles(PERSON_MERGE);

    expect(await listFollows()).toMatchObject([{ target_id: 'p2' }]);
  });

  it('does not let an older queued follow undo an unfollow of the old id', async () => {
    await user.unfollow('person', 'p1');
    await importFiles(PERSON_MERGE);

    await user.follow('person', 'p2', { updated_at: '2027-01-07T12:00:00Z' });

    expect(await listFollows()).toEqual([]);
  });

  it.each(['saved', 'hidden'])('keeps a film %s', async flag => {
    await user.send('PUT', '/film-state/f1', { [flag]: true });

    await importFiles(FILM_MERGE);

    expect(await selectFilmStates()).toMatchObject([
      { film_id: 'f2', [flag]: true },
    ]);
  });

  it('keeps a save when the user has unsaved its duplicate', async () => {
    await user.send('PUT', '/film-state/f1', { saved: true });
    await user.send('PUT', '/film-state/f2', { saved: false });

    await importFiles(FILM_MERGE);

    expect(await selectFilmStates()).toMatchObject([{ saved: true }]);
  });

  it('does not hide a followed film whose duplicate was hidden', async () => {
    await user.follow('film', 'f2');
    await user.send('PUT', '/film-state/f1', { hidden: true });

    await importFiles(FILM_MERGE);

    expect(await selectFilmStates()).toMatchObject([{ hidden: false }]);
  });

  it('does not hide a saved film whose duplicate was hidden', async () => {
    await user.send('PUT', '/film-state/f2', { saved: true });
    await user.send('PUT', '/film-state/f1', { hidden: true });

    await importFiles(FILM_MERGE);

    expect(await selectFilmStates()).toMatchObject([{ hidden: false }]);
  });

  it('moves the follows of a row that was removed earlier', async () => {
    await user.follow('film', 'f1');
    await importFiles({ 'films.csv': 'id,remove\nf1,yes' });

    await importFiles(FILM_MERGE);

    expect(await listFollows()).toMatchObject([{ target_id: 'f2' }]);
  });

  it('moves a follow that commits while the import waits for its lock', async () => {
    const { merging } = await runWithLock(
      server.context.db,
      'catalogueCommit',
      async () => {
        const merging = importFiles(FILM_MERGE);
        await waitForBlockedImport();
        await selectRows(`
        insert into follows (user_id, target_type, target_id, created_at, updated_at)
        select id, 'film', 'f1', now(), now() from users`);
        return { merging };
      },
    );
    await merging;

    expect(await listFollows()).toMatchObject([{ target_id: 'f2' }]);
  });
});

describe('a removal', () => {
  it.each(TARGETS)(
    'from %s hides a follow until the row returns',
    async (table, targetType, id) => {
      await user.follow(targetType, id);

      await importFiles({ [`${table}.csv`]: `id,remove\n${id},yes` });
      expect(await listFollows()).toEqual([]);

      await importFiles(CATALOGUE);
      expect(await listFollows()).toMatchObject([{ target_id: id }]);
    },
  );

  it('hides a save until the film returns', async () => {
    await user.send('PUT', '/film-state/f1', { saved: true });

    await importFiles({ 'films.csv': 'id,remove\nf1,yes' });
    expect(await user.get('/library')).toMatchObject({ saved: [] });

    await importFiles(CATALOGUE);
    expect(await user.get('/library')).toMatchObject({ saved: [{ id: 'f1' }] });
  });
});
