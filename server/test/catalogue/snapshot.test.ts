import { beforeEach, expect, it } from 'vitest';
import { formatReport } from '../../src/catalogue/report';
import { CATALOGUE, type Files, setUpImporter } from './support';

const { importFiles, selectRows } = await setUpImporter();

const importSnapshot = (files: Files) =>
  importFiles(files, { isSnapshot: true });

beforeEach(() => importFiles(CATALOGUE));

it('removes the rows that a file lacks', async () => {
  const { changes } = await importSnapshot({
    'people.csv': 'id,name\np1,Ada Vale',
  });

  expect(changes).toEqual({
    people: { added: 0, updated: 0, removed: 1, unchanged: 1 },
  });
  expect(await selectRows('select id from people')).toEqual([{ id: 'p1' }]);
});

it('leaves the tables whose files are absent', async () => {
  await importSnapshot({ 'people.csv': 'id,name\np1,Ada Vale' });

  expect(await selectRows('select from films')).toHaveLength(2);
});

it.each([
  ['credits', 'film_id,person_id,role', 'f1,p1,director', 'f1,p1,writer'],
  [
    'release_dates',
    'film_id,country,type,date',
    'f1,US,theatrical,2027',
    'f1,US,tv,2028\nf1,US,tv,2029',
  ],
  [
    'ticket_sales',
    'film_id,country,on_sale_at,ticket_url,format',
    'f1,US,2027-05-01T10:00Z,https://a.example,',
    'f1,US,2027-05-01T10:00Z,https://a.example,IMAX',
  ],
  [
    're_releases',
    'film_id,country,start_date',
    'f1,US,2030-01-04',
    'f1,US,2030-02-01',
  ],
  [
    'watch_offers',
    'film_id,country,service_name,kind',
    'f1,US,Lumen,rent',
    'f1,US,Lumen,stream',
  ],
])(
  'removes the rows that %s.csv lacks',
  async (table, header, keptRow, droppedRows) => {
    await importFiles({
      [`${table}.csv`]: `${header}\n${keptRow}\n${droppedRows}`,
    });

    await importSnapshot({ [`${table}.csv`]: `${header}\n${keptRow}` });

    expect(await selectRows(`select from ${table}`)).toHaveLength(1);
  },
);

it('records a missing date as withdrawn', async () => {
  await importSnapshot({ 'release_dates.csv': 'film_id,country,type,date' });

  expect(
    await selectRows('select date from release_date_changes order by id'),
  ).toEqual([{ date: '2027-06-04' }, { date: null }]);
});

it('changes nothing when it has every row', async () => {
  expect(formatReport(await importSnapshot(CATALOGUE))).toContain(
    'Nothing changed.',
  );
});

it('refuses a reference to a row that it lacks', async () => {
  await expect(
    importSnapshot({ ...CATALOGUE, 'people.csv': 'id,name\np1,Ada Vale' }),
  ).rejects.toThrow(
    'credits.csv, line 3, column person_id: "p2" is not in people.csv, so the snapshot removes it',
  );
});
