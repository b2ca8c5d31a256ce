import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  listCurrentSales,
  listFirstSales,
  releaseTypeSchema,
  resolveSchedule,
} from '../src';

/** Parses "GB theatrical 2027-03-05 An optional label". */
function parseRow(text: string) {
  const [country, type, date, ...words] = text.split(' ');
  return { country, type, date, label: words.join(' ') || null };
}

function resolveInGb(dates: string[], rows = {}) {
  return resolveSchedule(
    {
      status: null,
      release_dates: dates.map(parseRow),
      re_releases: [],
      ticket_sales: [],
      ...rows,
    },
    'GB',
  );
}

function formatRelease(release) {
  return release && `${release.country} ${release.type} ${release.date}`;
}

describe('the listed date', () => {
  // Each date is later than those that it outranks.
  const PRECEDENCE = [
    'GB theatrical 2027-09-03',
    'GB limited 2027-08-06',
    'US theatrical 2027-07-02',
    'US limited 2027-06-04',
    'GB digital 2027-05-07',
    'US digital 2027-04-02',
    'JP theatrical 2027-03-05',
    'FR digital 2027-02-05',
  ];

  test.each(PRECEDENCE)('%s outranks the kinds after it', row => {
    const { release } = resolveInGb(PRECEDENCE.slice(PRECEDENCE.indexOf(row)));
    expect(formatRelease(release)).toBe(row);
  });

  test('has a countdown only if it is a local or US cinema date', () => {
    expect(PRECEDENCE.filter(row => resolveInGb([row]).countdown)).toEqual(
      PRECEDENCE.slice(0, 4),
    );
  });

  test.each(['premiere', 'physical', 'tv'])('is never a %s date', type => {
    expect(resolveInGb([`GB ${type} 2027-03-05`]).release).toBeNull();
  });

  test.each([
    ['GB theatrical 2027-03-05', 'GB theatrical 2027-03-12'],
    ['GB digital 2027-03-05', 'GB digital 2027-03-12'],
    ['GB theatrical 2027-03-05', 'GB theatrical 2027'],
    ['KR theatrical 2027-03-05', 'FR theatrical 2027-03-12'],
    ['KR limited 2027-03-05', 'FR theatrical 2027-03-12'],
    ['KR digital 2027-03-05', 'FR digital 2027-03-12'],
  ])('is %s rather than %s', (expected, other) => {
    expect(formatRelease(resolveInGb([other, expected]).release)).toBe(
      expected,
    );
  });

  test('elsewhere is not the limited date of a country that also has a theatrical one', () => {
    const { release } = resolveInGb([
      'KR limited 2027-02-05',
      'KR theatrical 2027-04-02',
      'FR theatrical 2027-03-05',
    ]);
    expect(formatRelease(release)).toBe('FR theatrical 2027-03-05');
  });

  test('is null for a cancelled film', () => {
    expect(resolveInGb(PRECEDENCE, { status: 'cancelled' })).toMatchObject({
      release: null,
      countdown: null,
      digital: null,
      localDates: [],
    });
  });

  test('does not depend on the order of the rows', () => {
    const row = fc
      .tuple(
        fc.constantFrom('GB', 'US', 'FR', 'KR'),
        fc.constantFrom(...releaseTypeSchema.options),
        fc.constantFrom(
          '1999-10-15',
          '2027',
          '2027-03',
          '2027-03-05',
          '2028-06-02',
        ),
      )
      .map(parts => parts.join(' '));
    fc.assert(
      fc.property(fc.array(row, { maxLength: 6 }), rows => {
        expect(resolveInGb(rows.toReversed()).release).toEqual(
          resolveInGb(rows).release,
        );
      }),
      { seed: 12, numRuns: 500 },
    );
  });
});

describe('a re-release', () => {
  test.each([
    ['GB theatrical 2026-03-05', '2027-03-05', false],
    ['GB theatrical 2026-03-05', '2027-03-06', true],
    ['GB limited 2026-03-05', '2027-03-06', true],
    ['GB theatrical 2026', '2027-12-31', false],
    ['GB theatrical 2026-03-05', '2027', false],
    ['FR theatrical 2022-03-05', '2027-03-05', false],
    ['FR theatrical 2022-03-05', '2027-03-06', true],
    ['GB premiere 2019-03-05', '2027-03-06', false],
  ])(
    'after %s, a local cinema date of %s is one: %j',
    (first, date, expected) => {
      const { reReleases } = resolveInGb([first, `GB theatrical ${date}`]);
      expect(reReleases.map(run => run.date)).toEqual(expected ? [date] : []);
    },
  );

  test.each(['GB', 'US'])('in %s never lists the film', country => {
    const { release } = resolveInGb([
      'FR theatrical 1960-03-16',
      `${country} theatrical 2027-03-05`,
    ]);
    expect(formatRelease(release)).toBe('FR theatrical 1960-03-16');
  });

  test('that both tables have is listed once, with its label', () => {
    const { reReleases } = resolveInGb(
      ['GB theatrical 1977-12-27', 'GB theatrical 2027-03-05 4K'],
      {
        re_releases: [{ start_date: '2027-03-05', label: null }],
      },
    );
    expect(reReleases).toEqual([
      { type: 'rerelease', date: '2027-03-05', label: '4K' },
    ]);
  });
});

describe('a sale', () => {
  const RUNS = [
    'GB limited 1977-10-07',
    'GB theatrical 1977-12-27',
    'GB theatrical 2027-03-05',
  ];

  function createSale(day: string, chain = '', format = '') {
    return { on_sale_at: `${day}T10:00:00Z`, chain, format, ticket_url: '' };
  }

  test.each([
    ['1977-09-01', '1978-01-26', true],
    ['1977-09-01', '1978-01-27', false],
    ['1977-09-01', '2027-03-01', false],
    ['1978-01-20', '1978-02-19', true],
    ['1978-06-01', '2027-03-01', false],
    ['2026-12-01', '2027-04-04', true],
    ['2026-12-01', '2027-04-05', false],
  ])('that opened on %s is current on %s: %j', (day, today, expected) => {
    const schedule = resolveInGb(RUNS, { ticket_sales: [createSale(day)] });
    expect(listCurrentSales(schedule, today).length > 0).toBe(expected);
  });

  test('from 1977 is not revived when the catalogue lacks the first run', () => {
    const schedule = resolveInGb(RUNS.slice(2), {
      ticket_sales: [createSale('1977-09-01')],
    });
    expect(listCurrentSales(schedule, '2027-03-01')).toEqual([]);
  });

  test('is news if it is the first of its format in its run', () => {
    const { sales } = resolveInGb(RUNS, {
      ticket_sales: [
        createSale('2027-02-03', 'Third', 'IMAX'),
        createSale('2027-02-02', 'Second'),
        createSale('2027-02-01', 'First'),
        createSale('1977-09-01', 'Old'),
      ],
    });
    expect(listFirstSales(sales).map(sale => sale.chain)).toEqual([
      'Old',
      'First',
      'Third',
    ]);
  });
});
