import { beforeEach, describe, expect, it } from 'vitest';
import { formatReport } from '../../src/catalogue/report';
import { CATALOGUE, createDateFile, setUpImporter } from './support';

const { server, importFiles, selectRows } = await setUpImporter();

beforeEach(() => importFiles(CATALOGUE));

describe('updates', () => {
  it('counts added, updated, removed and unchanged rows', async () => {
    await importFiles({ 'people.csv': 'id,name\np3,Cy Reed' });

    const { changes } = await importFiles({
      'people.csv':
        'id,name,remove\np1,Ada Vale,\np2,Ben Ash,no\np3,,yes\np4,Di Moss,',
    });

    expect(changes).toEqual({
      people: { added: 1, updated: 1, removed: 1, unchanged: 1 },
    });
  });

  it('keeps missing rows and columns', async () => {
    await importFiles({ 'films.csv': 'id,year\nf1,2028' });

    expect(
      await selectRows('select title, year from films order by id'),
    ).toEqual([
      { title: 'Harbour', year: 2028 },
      { title: 'Meadow', year: 2027 },
    ]);
  });

  it('clears the value of an empty cell', async () => {
    await importFiles({ 'films.csv': 'id,year\nf1,' });

    expect(await selectRows("select year from films where id = 'f1'")).toEqual([
      { year: null },
    ]);
  });

  it('counts identical rows for one key once', async () => {
    const { changes } = await importFiles({
      'people.csv': 'id,name\np3,Cy\np3,Cy',
    });

    expect(changes.people).toMatchObject({ added: 1, unchanged: 0 });
  });

  it('changes nothing when every kind of file is imported again', async () => {
    const files = {
      ...CATALOGUE,
      'ticket_sales.csv':
        'film_id,country,on_sale_at,ticket_url\nf1,US,2027-05-01T10:00-04:00,https://a.example',
      're_releases.csv':
        'film_id,country,start_date,label\nf2,GB,2027-09-01,4K',
      'watch_offers.csv':
        'film_id,country,service_name,kind\nf2,US,Lumen,stream',
    };
    await importFiles(files);

    expect(formatReport(await importFiles(files))).toContain(
      'Nothing changed.',
    );
  });
});

describe('descriptive columns', () => {
  it("stores a film's IMDb id, aliases and status", async () => {
    await importFiles({
      'films.csv':
        'id,imdb_id,aliases,status\nf1,TT0000123,Le Port|항구,Cancelled',
    });

    expect(
      await selectRows(
        "select imdb_id, aliases, status from films where id = 'f1'",
      ),
    ).toEqual([
      {
        imdb_id: 'tt0000123',
        aliases: ['Le Port', '항구'],
        status: 'cancelled',
      },
    ]);
  });

  it("stores a person's biography", async () => {
    await importFiles({
      'people.csv': 'id,biography\np1,"Born at sea.\nDirects."',
    });

    expect(
      await selectRows("select biography from people where id = 'p1'"),
    ).toEqual([{ biography: 'Born at sea.\nDirects.' }]);
  });
});

describe('countries', () => {
  const importCountry = (country: string) =>
    importFiles({
      'release_dates.csv': `film_id,country,type,date\nf2,${country},theatrical,1980`,
    });
  const selectCountries = () =>
    selectRows("select country from release_dates where film_id = 'f2'");

  it('reads UK as GB', async () => {
    await importCountry('uk');

    expect(await selectCountries()).toEqual([{ country: 'GB' }]);
  });

  it.each(['SU', 'YU', 'DD', 'XC'])(
    'skips a row for %s with a warning',
    async country => {
      const { warnings } = await importCountry(country);

      expect(await selectCountries()).toEqual([]);
      expect(warnings).toMatchObject([
        {
          line: 2,
          cause: `"${country}" is a country that no longer exists; row skipped`,
        },
      ]);
    },
  );
});

describe('removals', () => {
  it('removes the credits and dates of a removed film', async () => {
    await importFiles({ 'films.csv': 'id,remove\nf1,YES' });

    expect(
      await selectRows(
        'select film_id from credits union select film_id from release_dates',
      ),
    ).toEqual([{ film_id: 'f2' }]);
  });

  it("drops a removed studio from its films' lists", async () => {
    await importFiles({ 'films.csv': 'id,studio_ids\nf2,s1|s2' });

    await importFiles({ 'studios.csv': 'id,remove\ns1,yes' });

    expect(
      await selectRows('select studio_ids from films order by id'),
    ).toEqual([{ studio_ids: null }, { studio_ids: ['s2'] }]);
  });

  it('warns of a removal that matches no row', async () => {
    const { warnings } = await importFiles({
      'films.csv': 'id,remove\nf9,yes',
    });

    expect(warnings).toMatchObject([
      { line: 2, cause: 'no stored row has the id "f9" to remove' },
    ]);
  });
});

describe('release dates', () => {
  it('withdraws an empty date', async () => {
    await importFiles(createDateFile(''));

    expect(await selectRows('select from release_dates')).toEqual([]);
  });

  it('records each added, moved and withdrawn date once', async () => {
    for (const date of ['2027-07', '2027-07', '', '']) {
      await importFiles(createDateFile(date));
    }

    const changed_at = server.context.clock.now();
    expect(
      await selectRows(
        'select previous_date, date, changed_at from release_date_changes order by id',
      ),
    ).toEqual([
      { previous_date: null, date: '2027-06-04', changed_at },
      { previous_date: '2027-06-04', date: '2027-07', changed_at },
      { previous_date: '2027-07', date: null, changed_at },
    ]);
  });

  it('records no date change for a new source', async () => {
    await importFiles({
      'release_dates.csv':
        'film_id,country,type,source\nf1,US,theatrical,Studio',
    });

    expect(await selectRows('select from release_date_changes')).toHaveLength(
      1,
    );
  });
});
