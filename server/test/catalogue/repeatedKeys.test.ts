import { beforeEach, describe, expect, it } from 'vitest';
import { CATALOGUE, createDateFile, setUpImporter } from './support';

const { importFiles, listErrors, selectRows } = await setUpImporter();

beforeEach(() => importFiles(CATALOGUE));

describe('credits', () => {
  const importCredits = (rows: string) =>
    importFiles({
      'credits.csv': `film_id,person_id,role,job,character,order\n${rows}`,
    });
  const selectCredits = () =>
    selectRows(
      `select jobs, characters, "order", minor_kind from credits where (film_id, person_id) = ('f1', 'p2')`,
    );

  it('keeps each job once, in file order', async () => {
    await importCredits(
      'f1,p2,other,Editor\nf1,p2,other,Composer\nf1,p2,other,\nf1,p2,other,Editor',
    );

    expect(await selectCredits()).toMatchObject([
      { jobs: ['Editor', 'Composer'], characters: [] },
    ]);
  });

  it('keeps every character and the lowest order', async () => {
    await importCredits('f1,p2,actor,,Pilot,7\nf1,p2,actor,,Her Twin,2');

    expect(await selectCredits()).toMatchObject([
      { characters: ['Pilot', 'Her Twin'], order: 2 },
    ]);
  });

  it('replaces the stored jobs', async () => {
    await importCredits('f1,p2,other,Editor\nf1,p2,other,Composer');

    await importCredits('f1,p2,other,Composer');

    expect(await selectCredits()).toMatchObject([{ jobs: ['Composer'] }]);
  });

  it('refuses to both keep and remove a credit', async () => {
    const errors = await listErrors({
      'credits.csv':
        'film_id,person_id,role,remove\nf1,p1,director,\nf1,p1,director,yes',
    });

    expect(errors).toEqual([
      expect.stringContaining('line 3, column remove: conflicts with line 2'),
    ]);
  });

  it.each([
    ['actor,,Self (archive footage),0', 'archive_footage'],
    ['actor,,The Mayor (Archival Footage) (uncredited),9', 'archive_footage'],
    ['actor,,Self (voice) (archive sound),9', 'archive_sound'],
    ['other,Special Thanks,,', 'thanks'],
    ['other,In Memory Of,,', 'dedication'],
    ['actor,,Self,3', 'self'],
    ['actor,Actor,Herself - Historian,12', 'self'],
    ['actor,,Self,2', null],
    ['actor,,Self,', null],
    ['actor,,Self-Defense Instructor,12', null],
    ['actor,,Archivist,12', null],
    ['other,Archival Footage Research,,', null],
  ])('classifies %s as minor kind %s', async (cells, expected) => {
    await importCredits(`f1,p2,${cells}`);

    expect(await selectCredits()).toMatchObject([{ minor_kind: expected }]);
  });

  it('does not count a credit as minor when one of its jobs is not', async () => {
    await importCredits('f1,p2,other,Editor\nf1,p2,other,Thanks');

    expect(await selectCredits()).toMatchObject([{ minor_kind: null }]);
  });
});

describe('release dates', () => {
  const TWO_DATES = {
    'release_dates.csv': `film_id,country,type,date,label,certification
f1,US,theatrical,2031-02-07,Restoration,PG
f1,US,theatrical,2027-06-04,,R`,
  };
  const selectDates = () =>
    selectRows(
      'select date, label, certification from release_dates order by ordinal',
    );

  beforeEach(() => importFiles(TWO_DATES));

  it('keeps every date of a type', async () => {
    expect(await selectDates()).toEqual([
      { date: '2027-06-04', label: null, certification: 'R' },
      { date: '2031-02-07', label: 'Restoration', certification: 'PG' },
    ]);
  });

  it('changes nothing when they are imported again', async () => {
    const { changes } = await importFiles(TWO_DATES);

    expect(changes.release_dates).toEqual({
      added: 0,
      updated: 0,
      removed: 0,
      unchanged: 2,
    });
  });

  it('replaces them all with one row, which keeps the missing columns of the date it moves', async () => {
    await importFiles(createDateFile('2027-07-02'));

    expect(await selectDates()).toEqual([
      { date: '2027-07-02', label: null, certification: 'R' },
    ]);
  });

  it('keeps a label with its date when an earlier date goes', async () => {
    await importFiles(createDateFile('2031-02-07'));

    expect(await selectDates()).toMatchObject([{ label: 'Restoration' }]);
  });

  it('withdraws them all with an empty date', async () => {
    await importFiles(createDateFile(''));

    expect(await selectDates()).toEqual([]);
  });

  it('leaves the dates of other types', async () => {
    await importFiles({
      'release_dates.csv': 'film_id,country,type,date\nf1,US,premiere,2027-01',
    });

    expect(await selectDates()).toHaveLength(3);
  });

  it('applies a file without a date column to each of them', async () => {
    await importFiles({
      'release_dates.csv':
        'film_id,country,type,certification\nf1,US,theatrical,G',
    });

    expect(await selectDates()).toEqual([
      { date: '2027-06-04', label: null, certification: 'G' },
      { date: '2031-02-07', label: 'Restoration', certification: 'G' },
    ]);
  });

  it('records no date change for a later date', async () => {
    expect(await selectRows('select date from release_date_changes')).toEqual([
      { date: '2027-06-04' },
    ]);
  });
});

describe('ticket sales', () => {
  const createSales = (...rows: string[]) => ({
    'ticket_sales.csv': [
      'film_id,country,ticket_url,on_sale_at,chain,format',
      ...rows.map(row => `f1,US,https://a.example,${row}`),
    ].join('\n'),
  });

  it('keeps one sale for each chain and format', async () => {
    await importFiles(
      createSales(
        '2027-05-01T10:00Z,,',
        '2027-05-01T10:00Z,Orbit,',
        '2027-05-02T10:00Z,Orbit,IMAX',
      ),
    );

    expect(
      await selectRows('select chain, format from ticket_sales order by 1, 2'),
    ).toEqual([
      { chain: '', format: '' },
      { chain: 'Orbit', format: '' },
      { chain: 'Orbit', format: 'IMAX' },
    ]);
  });

  it('reads a no-break space in a format as a space', async () => {
    await importFiles(
      createSales('2027-05-01T10:00Z,,70 mm', '2027-05-01T10:00Z,,70\u00A0mm'),
    );

    expect(await selectRows('select format from ticket_sales')).toEqual([
      { format: '70 mm' },
    ]);
  });

  it('refuses two times for one chain and format', async () => {
    const errors = await listErrors(
      createSales('2027-05-01T10:00Z,Orbit,', '2027-05-02T10:00Z,Orbit,'),
    );

    expect(errors).toEqual([
      'ticket_sales.csv, line 3, column on_sale_at: conflicts with line 2, a different row with the same key (f1, US, Orbit)',
    ]);
  });
});

it('makes one offer of repeated rows, with the first link', async () => {
  await importFiles({
    'watch_offers.csv': `film_id,country,service_name,kind,url
f1,US,Lumen,free,
f1,US,Lumen,free,https://b.example
f1,US,Lumen,free,https://a.example`,
  });

  expect(await selectRows('select kind, url from watch_offers')).toEqual([
    { kind: 'free', url: 'https://b.example' },
  ]);
});
