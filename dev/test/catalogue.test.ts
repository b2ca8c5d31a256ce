import { addDays, releaseTypeSchema } from '@forereel/core';
import { describe, expect, it } from 'vitest';
import { listMediaFiles } from '../catalogue/media';
import { buildCatalogueRows } from '../catalogue/rows';

const TODAY = '2027-01-07';
const rows = buildCatalogueRows(TODAY);
const filmIds = rows.films.map(film => film.id);

function findDate(filmId: string, country: string, type = 'theatrical') {
  return rows.release_dates.find(
    row =>
      row.film_id === filmId && row.country === country && row.type === type,
  )?.date;
}

function countUpcomingFilms(ids: string[]): number {
  return [...new Set(ids)].filter(id => (findDate(id, 'US') ?? TODAY) >= TODAY)
    .length;
}

describe('references', () => {
  it('gives each film a unique id', () => {
    expect(new Set(filmIds).size).toBe(filmIds.length);
  });

  it('credits exactly the listed people', () => {
    expect(new Set(rows.credits.map(row => row.person_id))).toEqual(
      new Set(rows.people.map(person => person.id)),
    );
  });

  it('has credits for exactly the listed films', () => {
    expect(new Set(rows.credits.map(row => row.film_id))).toEqual(
      new Set(filmIds),
    );
  });

  it('refers to exactly the listed studios', () => {
    expect(
      new Set(rows.films.flatMap(film => film.studio_ids.split('|'))),
    ).toEqual(new Set(rows.studios.map(studio => studio.id)));
  });

  it('re-releases only listed films', () => {
    expect(filmIds).toEqual(
      expect.arrayContaining(rows.re_releases.map(row => row.film_id)),
    );
  });

  it('refers to exactly the rendered media files', () => {
    const paths = [
      ...rows.films.flatMap(film => [film.poster_url, film.trailer_url]),
      ...rows.people.map(person => person.photo_url),
      ...[...rows.studios, ...rows.watch_offers].map(row => row.logo_url),
    ];
    expect(new Set(paths.filter(Boolean))).toEqual(
      new Set(listMediaFiles().map(file => file.path)),
    );
  });
});

describe.each(['US', 'GB', 'FR', 'DE'])('states in %s', country => {
  it.each([
    ['today', 'the-long-thaw', TODAY],
    ['tomorrow', 'salt-meridian', '2027-01-08'],
    ['in weeks', 'the-quiet-acre', '2027-01-29'],
    ['next year', 'kingdom-of-kites', '2028-01-28'],
    ['in the last 30 days', 'nine-keys', '2026-12-26'],
    ['with month precision', 'a-map-of-sundays', '2027-04'],
    ['with year precision', 'empire-of-rust', '2028'],
  ])('has a release %s', (_state, filmId, expectedDate) => {
    expect(findDate(filmId, country)).toBe(expectedDate);
  });

  it('has an upcoming digital release', () => {
    expect(findDate('salt-meridian', country, 'digital')).toBe('2027-03-09');
  });

  it('has a re-release', () => {
    expect(rows.re_releases).toContainEqual({
      film_id: 'paper-tides',
      country,
      start_date: '2027-02-21',
      label: "Director's cut",
    });
  });

  it('has subscription, rental and purchase offers', () => {
    const offers = rows.watch_offers.filter(
      row => row.film_id === 'paper-tides' && row.country === country,
    );
    expect(offers.map(offer => offer.kind)).toEqual(
      expect.arrayContaining(['stream', 'rent', 'buy']),
    );
  });
});

describe.each(['US', 'GB'])('ticket sales in %s', country => {
  it.each([
    ['an open', 'salt-meridian', '2026-12-25T14:00:00Z'],
    ['a future', 'night-ferry', '2027-01-25T14:00:00Z'],
  ])('has %s sale', (_state, filmId, onSaleAt) => {
    expect(rows.ticket_sales).toContainEqual(
      expect.objectContaining({
        film_id: filmId,
        country,
        on_sale_at: onSaleAt,
      }),
    );
  });
});

describe.each([0, 1, 2, 3, 4, 5, 6].map(days => addDays(TODAY, days)))(
  'loaded on %s',
  today => {
    const openings = buildCatalogueRows(today).release_dates.filter(
      row =>
        row.country === 'US' &&
        row.type === 'theatrical' &&
        row.date.length === today.length,
    );

    it('opens nine films in ten on a Friday', () => {
      const fridays = openings.filter(
        row => new Date(row.date).getUTCDay() === 5,
      );
      expect(fridays.length / openings.length).toBeGreaterThan(0.9);
    });

    it('opens a film today and another tomorrow', () => {
      expect(openings.map(row => row.date)).toEqual(
        expect.arrayContaining([today, addDays(today, 1)]),
      );
    });
  },
);

describe('detailed data', () => {
  it('has every release type', () => {
    expect(new Set(rows.release_dates.map(row => row.type))).toEqual(
      new Set(releaseTypeSchema.options),
    );
  });

  it('has a long crew', () => {
    const crew = rows.credits.filter(
      row => row.film_id === 'salt-meridian' && row.job,
    );
    expect(crew.length).toBeGreaterThan(40);
  });

  it('has someone who acts in a film that they direct', () => {
    const credits = rows.credits.filter(
      row =>
        row.film_id === 'cold-open' && row.person_id === 'benedict-sowande',
    );
    expect(credits.map(row => row.role)).toEqual([
      'actor',
      'director',
      'writer',
    ]);
  });

  it.each([
    ['films', { status: 'cancelled' }],
    ['people', { aliases: 'Haruka Morishita', biography: expect.any(String) }],
    ['credits', { character: 'Self (archive footage)' }],
    ['release_dates', { label: '70 mm previews', certification: '12A' }],
    ['ticket_sales', { chain: 'Albion Screens', format: 'IMAX' }],
    ['watch_offers', { kind: 'free', url: expect.any(String) }],
  ])('has a row of %s with %o', (table, expected) => {
    expect(rows[table]).toContainEqual(expect.objectContaining(expected));
  });
});

describe('missing data', () => {
  it('has a film with only a US date', () => {
    expect(
      rows.release_dates.filter(row => row.film_id === 'low-orbit'),
    ).toMatchObject([{ country: 'US', date: '2027-01-15' }]);
  });

  it('has a film whose only local date is digital', () => {
    expect(
      rows.release_dates.filter(
        row => row.film_id === 'keeper-of-skerry-point' && row.country === 'GB',
      ),
    ).toMatchObject([{ type: 'digital' }]);
  });

  it.each([
    ['the-persimmon-thief', 'JP', '2027-02-12'],
    ['low-season', 'FR', '2026-10-02'],
  ])('dates %s only in %s', (filmId, country, date) => {
    expect(
      rows.release_dates.filter(row => row.film_id === filmId),
    ).toMatchObject([{ country, date }]);
  });

  it('has an undated film', () => {
    expect(filmIds.map(id => findDate(id, 'US'))).toContain(undefined);
  });

  it.each(['poster_url', 'trailer_url', 'rating_avg'] as const)(
    'has a film without %s',
    column => {
      expect(rows.films.map(film => film[column])).toContain(undefined);
    },
  );

  it('has a person without a photo', () => {
    expect(rows.people.map(person => person.photo_url)).toContain(undefined);
  });
});

describe('people and studios', () => {
  it('has namesakes', () => {
    expect(
      rows.people.filter(person => person.name === 'Alex Rowan'),
    ).toHaveLength(2);
  });

  it.each([/\p{Script=Han}/u, /\p{Script=Cyrillic}/u])(
    'has a name that matches %s',
    pattern => {
      expect(rows.people.map(person => person.name)).toContainEqual(
        expect.stringMatching(pattern),
      );
    },
  );

  it.each([
    ['ines-marlowe', 2],
    ['marek-oyelaran', 3],
    ['suvi-marchetti', 1],
  ])('gives %s %i upcoming films', (personId, expectedCount) => {
    const credits = rows.credits.filter(row => row.person_id === personId);
    expect(countUpcomingFilms(credits.map(row => row.film_id))).toBe(
      expectedCount,
    );
  });

  it('gives marrow-lane 6 upcoming films', () => {
    const films = rows.films.filter(film =>
      film.studio_ids.includes('marrow-lane'),
    );
    expect(countUpcomingFilms(films.map(film => film.id))).toBe(6);
  });
});
