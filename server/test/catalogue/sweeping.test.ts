import { beforeEach, describe, expect, it } from 'vitest';
import { formatReport } from '../../src/catalogue/report';
import { createFilmRows, setUpImporter } from './support';

const { server, importFiles, listErrors, selectRows } = await setUpImporter();

const DATE_HEADER = 'film_id,country,type,date';

const removeFilms = (count: number) => ({
  'films.csv': createFilmRows('id,remove', count, 'yes'),
});
const setDates = (count: number, cells: string) => ({
  'release_dates.csv': createFilmRows(DATE_HEADER, count, cells),
});
const importFilms = (count: number) =>
  importFiles({ 'films.csv': createFilmRows('id,title', count, 'Harbour') });

describe('of 100 films', () => {
  beforeEach(() => importFilms(100));

  it.each([
    ['removing', 'id,remove', 'yes'],
    ['renaming', 'id,title', 'Meadow'],
    ['merging', 'id,merged_into', 'f99'],
  ])('%s 51 is refused', async (_change, header, cells) => {
    const errors = await listErrors({
      'films.csv': createFilmRows(header, 51, cells),
    });

    expect(errors).toEqual([
      expect.stringMatching(/--force.* 51 of 100 rows of films/),
    ]);
    expect(
      await selectRows("select from films where title = 'Harbour'"),
    ).toHaveLength(100);
  });

  it('a snapshot that has only 49 is refused', async () => {
    const files = { 'films.csv': createFilmRows('id,title', 49, 'Harbour') };

    await expect(importFiles(files, { isSnapshot: true })).rejects.toThrow(
      '51 of 100',
    );
  });

  it('removing 50 is accepted', async () => {
    expect(await listErrors(removeFilms(50))).toEqual([]);
  });

  it('changing the rating of all is accepted', async () => {
    expect(
      await listErrors({
        'films.csv': createFilmRows('id,rating_avg', 100, '7'),
      }),
    ).toEqual([]);
  });

  it('removing all is accepted with --force', async () => {
    await importFiles(removeFilms(100), { isForced: true });

    expect(await selectRows('select from films')).toEqual([]);
  });

  it('a dry run says that removing 51 needs --force', async () => {
    const report = await importFiles(removeFilms(51), { isDryRun: true });

    expect(formatReport(report)).toContain('it needs --force');
  });
});

describe('of 300 films', () => {
  beforeEach(() => importFilms(300));

  it('removing exactly a fifth is accepted', async () => {
    expect(await listErrors(removeFilms(60))).toEqual([]);
  });

  it.each([
    ['moving', setDates(55, 'US,digital,2027-07-02')],
    ['withdrawing', setDates(55, 'US,digital,')],
    ['removing the films of', removeFilms(55)],
  ])(
    '%s most upcoming dates is refused, though most dates are past',
    async (_change, files) => {
      await importFiles(setDates(300, 'US,theatrical,1999-01-01'));
      await importFiles(setDates(60, 'US,digital,2027-06-04'));

      expect(await listErrors(files)).toEqual([
        expect.stringContaining('renames 55 of 60 upcoming dates.'),
      ]);
    },
  );
});

describe('the effect on users', () => {
  const MOVED_DATES = setDates(60, 'US,theatrical,2027-07-02');
  const EXPECTED = 'It would affect 2 follows and 1 save, and send 2 alerts.';

  beforeEach(async () => {
    await importFilms(100);
    await importFiles(setDates(100, 'US,theatrical,2027-06-04'));
    const user = await server.createUser();
    for (const id of ['f0', 'f1', 'f99']) await user.follow('film', id);
    for (const id of ['f2', 'f99']) {
      await user.send('PUT', `/film-state/${id}`, { saved: true });
    }
    await server.runJobs();
  });

  it('is counted in a refusal', async () => {
    await expect(importFiles(MOVED_DATES)).rejects.toThrow(EXPECTED);
  });

  it('is counted in a dry run', async () => {
    const report = await importFiles(MOVED_DATES, { isDryRun: true });

    expect(formatReport(report)).toContain(
      `1 person would be alerted.\n${EXPECTED}`,
    );
  });
});
