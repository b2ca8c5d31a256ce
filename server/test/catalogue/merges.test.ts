import { beforeEach, describe, expect, it } from 'vitest';
import { formatReport } from '../../src/catalogue/report';
import {
  CATALOGUE,
  createDateFile,
  createMerges,
  setUpImporter,
} from './support';

const { importFiles, listErrors, selectRows } = await setUpImporter();

const MERGE = createMerges('films', 'f1,f2');

async function listMerges() {
  const rows = await selectRows('select * from merged_ids order by old_id');
  return rows.map(row => `${row.old_id},${row.new_id}`);
}

const selectDates = () =>
  selectRows('select film_id, country, date from release_dates order by 1, 2');
const selectTitles = () =>
  selectRows('select id, title from films order by id');

beforeEach(() => importFiles(CATALOGUE));

describe('a merged film', () => {
  it('is removed, and counted as merged', async () => {
    const report = await importFiles(MERGE);

    expect(await selectTitles()).toEqual([{ id: 'f2', title: 'Meadow' }]);
    expect(formatReport(report)).toContain(
      'films: 0 added, 0 updated, 0 removed, 1 merged, 0 unchanged',
    );
  });

  it('gives its replacement only the dates that it lacks', async () => {
    await importFiles({
      'release_dates.csv':
        'film_id,country,type,date\nf1,GB,theatrical,2027-08-06\nf2,US,theatrical,2027-09-03',
    });

    await importFiles(MERGE);

    expect(await selectDates()).toEqual([
      { film_id: 'f2', country: 'GB', date: '2027-08-06' },
      { film_id: 'f2', country: 'US', date: '2027-09-03' },
    ]);
  });

  it.each(['credits', 'release_dates', 'release_date_changes'])(
    'gives its %s to a replacement that is new in the same file',
    async table => {
      await importFiles({
        'films.csv': 'id,title,merged_into\nf1,,f9\nf9,Harbour,',
      });

      expect(
        await selectRows(`select from ${table} where film_id = 'f9'`),
      ).toHaveLength(1);
    },
  );

  it('is merged, not lost, when its row also says remove', async () => {
    await importFiles({ 'films.csv': 'id,merged_into,remove\nf1,f2,yes' });

    expect(await listMerges()).toEqual(['f1,f2']);
  });

  it('changes nothing when the merge is repeated', async () => {
    await importFiles(MERGE);

    const report = await importFiles(MERGE);

    expect(formatReport(report)).toContain('Nothing changed.');
    expect(report.warnings).toEqual([]);
  });
});

it("moves a merged person's credits", async () => {
  await importFiles(createMerges('people', 'p1,p2'));

  expect(
    await selectRows('select film_id, person_id from credits order by 1'),
  ).toEqual([
    { film_id: 'f1', person_id: 'p2' },
    { film_id: 'f2', person_id: 'p2' },
  ]);
});

it("lists a merged studio's replacement once in each film", async () => {
  await importFiles({ 'films.csv': 'id,studio_ids\nf2,s1|s2' });

  await importFiles(createMerges('studios', 's1,s2'));

  expect(await selectRows('select distinct studio_ids from films')).toEqual([
    { studio_ids: ['s2'] },
  ]);
});

describe('chains', () => {
  beforeEach(() => importFiles({ 'films.csv': 'id,title\nf3,Orchard' }));

  it('are flattened within one file', async () => {
    await importFiles(createMerges('films', 'f1,f2', 'f2,f3'));

    expect(await listMerges()).toEqual(['f1,f3', 'f2,f3']);
  });

  it('are flattened across imports, also when the first is repeated', async () => {
    await importFiles(MERGE);
    await importFiles(createMerges('films', 'f2,f3'));

    await importFiles(MERGE);

    expect(await listMerges()).toEqual(['f1,f3', 'f2,f3']);
  });

  it('take one date of a type from two duplicates', async () => {
    await importFiles({
      'release_dates.csv':
        'film_id,country,type,date\nf2,US,theatrical,2027-09-03',
    });

    await importFiles(createMerges('films', 'f1,f3', 'f2,f3'));

    expect(await selectDates()).toEqual([
      { film_id: 'f3', country: 'US', date: '2027-06-04' },
    ]);
  });
});

describe('errors', () => {
  it.each([
    [
      'f1,f1,',
      'line 2, column merged_into: merging "f1" into "f1" leads to a cycle',
    ],
    [
      'f1,f2,\nf2,f1,',
      'line 3, column merged_into: merging "f2" into "f1" leads to a cycle',
    ],
    ['f1,f9,', 'line 2, column merged_into: unknown film id "f9"'],
    [
      'f1,f2,\nf2,,yes',
      'line 2, column merged_into: "f2" is removed by films.csv',
    ],
    ['f1,f2,\nf1,,', 'line 3, column merged_into: conflicts with line 2'],
  ])('refuses %j', async (rows, expected) => {
    const errors = await listErrors({
      'films.csv': `id,merged_into,remove\n${rows}`,
    });

    expect(errors).toContainEqual(expect.stringContaining(expected));
  });

  it('refuses a cycle through a stored merge', async () => {
    await importFiles(MERGE);

    expect(await listErrors(createMerges('films', 'f2,f1'))).toEqual([
      expect.stringContaining('cycle'),
    ]);
  });

  it('accepts a repeated merge whose target has been removed', async () => {
    await importFiles(MERGE);
    await importFiles({ 'films.csv': 'id,remove\nf2,yes' });

    expect(await listErrors(MERGE)).toEqual([]);
  });
});

describe('later rows with the old id', () => {
  beforeEach(() => importFiles(MERGE));

  it('reach the new id', async () => {
    await importFiles(createDateFile('2027-07-02'));

    expect(await selectDates()).toEqual([
      { film_id: 'f2', country: 'US', date: '2027-07-02' },
    ]);
  });

  it("give way to the new id's own rows", async () => {
    await importFiles({
      'release_dates.csv':
        'film_id,country,type,date\nf1,US,theatrical,2027-02-05\nf2,US,theatrical,2027-09-03',
    });

    expect(await selectDates()).toMatchObject([{ date: '2027-09-03' }]);
  });

  it('remove nothing, with a warning', async () => {
    const { warnings } = await importFiles(createDateFile(''));

    expect(await selectDates()).toHaveLength(1);
    expect(warnings).toMatchObject([
      { cause: expect.stringContaining('a removal needs the new id') },
    ]);
  });

  it('reach the new ids of both a film and a person', async () => {
    await importFiles({
      ...createMerges('people', 'p1,p2'),
      'credits.csv': 'film_id,person_id,role\nf1,p1,writer',
    });

    expect(
      await selectRows(
        "select film_id, person_id from credits where role = 'writer'",
      ),
    ).toEqual([{ film_id: 'f2', person_id: 'p2' }]);
  });

  it('reach the new id in a list of studios', async () => {
    await importFiles(createMerges('studios', 's2,s1'));

    const { changes } = await importFiles({
      'films.csv': 'id,studio_ids\nf2,s2',
    });

    expect(changes.films).toMatchObject({ unchanged: 1 });
  });

  it.each(['id,title\nf1,Harbour', 'id,remove\nf1,yes'])(
    'are skipped in the films.csv %j',
    async content => {
      const { warnings } = await importFiles({ 'films.csv': content });

      expect(await selectTitles()).toEqual([{ id: 'f2', title: 'Meadow' }]);
      expect(warnings).toMatchObject([
        { cause: '"f1" is merged into "f2"; row skipped' },
      ]);
    },
  );

  it('undo the merge with an empty merged_into', async () => {
    await importFiles({ 'films.csv': 'id,title,merged_into\nf1,Harbour,' });

    expect(await listMerges()).toEqual([]);
    expect(await selectTitles()).toHaveLength(2);
  });

  it('can reverse the merge', async () => {
    await importFiles({
      'films.csv': 'id,title,merged_into\nf1,Harbour,\nf2,,f1',
    });

    expect(await listMerges()).toEqual(['f2,f1']);
  });
});

describe('a snapshot', () => {
  it('keeps a merge whose row it lacks', async () => {
    await importFiles(MERGE);

    await importFiles(
      { 'films.csv': 'id,title,merged_into\nf2,Meadow,' },
      { isSnapshot: true },
    );

    expect(await listMerges()).toEqual(['f1,f2']);
  });

  it('records no new date for a film whose id it replaces', async () => {
    await importFiles(
      {
        'films.csv': 'id,title,merged_into\nf1,,f9\nf9,Harbour,',
        'release_dates.csv':
          'film_id,country,type,date\nf9,US,theatrical,2027-06-04',
      },
      { isSnapshot: true },
    );

    expect(
      await selectRows('select film_id from release_date_changes'),
    ).toEqual([{ film_id: 'f9' }]);
  });

  it('cannot merge into a row that it lacks', async () => {
    await expect(importFiles(MERGE, { isSnapshot: true })).rejects.toThrow(
      '"f2" is not in films.csv, so the snapshot removes it',
    );
  });
});
