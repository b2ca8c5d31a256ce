import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  deliverAlerts,
  listPendingKinds,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import type { TestUser } from '../support/server';
import { importAndDeliver } from './support';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
  await user.buyPro();
});

async function saveUnlinkedFilm() {
  await user.unfollow('person', 'director');
  await user.send('PUT', '/film-state/film', { saved: true });
}

function importOffers(...offers: object[]) {
  const rows = offers.map(offer => ({
    service_name: 'Lumen',
    kind: 'stream',
    ...offer,
  }));
  return importAndDeliver(server, user, 'watch_offers', ...rows);
}

describe('a digital date', () => {
  const importDigitalDate = (date = '2027-05-07', fields = {}) =>
    importAndDeliver(server, user, 'release_dates', {
      type: 'digital',
      date,
      ...fields,
    });

  test('is announced to Pro', async () => {
    expect(
      await importDigitalDate('2027-05-07', { country: 'US' }),
    ).toMatchObject([
      {
        kind: 'announced',
        headline: 'Night Ferry comes to digital Fri 7 May in the US',
      },
    ]);
  });

  test('is never news to a free user', async () => {
    user = await createFollower(server);
    await importDigitalDate();
    await importDigitalDate('2027-05-14');
    expect(await importDigitalDate('')).toEqual([]);
  });

  test.each([
    ['digital', 0],
    ['release', 1],
  ])('with the %s toggle off gives %i alerts', async (toggle, count) => {
    await user.send('PUT', '/settings', { alerts: { [toggle]: false } });
    expect(await importDigitalDate()).toHaveLength(count);
  });

  test('is corrected without replacing the cinema date', async () => {
    await importAndDeliver(
      server,
      user,
      'release_dates',
      createDateRow('2027-03-05'),
    );
    await importDigitalDate();
    expect(await importDigitalDate('2027-05-14')).toMatchObject([
      { label: 'Digital date moved', state: 'current' },
      { label: 'Digital date', state: 'replaced' },
      { label: 'New date', state: 'current' },
    ]);
  });

  test('is the only reminder of a saved film that no follow links', async () => {
    await server.importRows({ release_dates: [createDateRow('2027-03-05')] });
    await saveUnlinkedFilm();
    await importDigitalDate();
    expect(await listPendingKinds(user)).toEqual(['digital']);
  });

  test('of a saved film gets its reminder on upgrading', async () => {
    user = await createFollower(server);
    await importDigitalDate();
    await saveUnlinkedFilm();
    await user.buyPro();
    expect(await listPendingKinds(user)).toEqual(['digital']);
  });
});

describe('streaming', () => {
  const OTHER_OFFER = { service_name: 'Reelhouse' };

  test('is one alert that names the services', async () => {
    expect(
      await importOffers({}, { ...OTHER_OFFER, kind: 'free' }),
    ).toMatchObject([
      {
        kind: 'streaming',
        headline: 'Night Ferry is now on Lumen and Reelhouse',
      },
    ]);
  });

  test("waits for one of the user's services, and names only that", async () => {
    await user.send('PUT', '/settings', { services: ['Reelhouse'] });
    expect(await importOffers({})).toEqual([]);
    expect(await importOffers(OTHER_OFFER)).toMatchObject([
      { headline: 'Night Ferry is now on Reelhouse' },
    ]);
  });

  test.each([
    ['a second service', [OTHER_OFFER]],
    ['a move between services', [OTHER_OFFER, { remove: 'yes' }]],
  ])(
    'is not sent for %s of a film that streamed at follow time',
    async (_name, offers) => {
      await user.unfollow('person', 'director');
      await importOffers({});
      await user.follow('person', 'director');
      expect(await importOffers(...offers)).toEqual([]);
    },
  );

  test('is not sent on following while the import is still queued', async () => {
    await user.unfollow('person', 'director');
    await server.importRows({
      watch_offers: [
        { film_id: 'film', country: 'GB', kind: 'stream', ...OTHER_OFFER },
      ],
    });
    await user.follow('person', 'director');
    expect(await deliverAlerts(server, user)).toEqual([]);
  });

  test('is not repeated for an offer that is removed and restored', async () => {
    await importOffers({});
    await importOffers({ remove: 'yes' });
    expect(await importOffers({})).toHaveLength(1);
  });

  test('is not sent to a free user', async () => {
    user = await createFollower(server);
    expect(await importOffers({})).toEqual([]);
  });

  test.each([{ kind: 'rent' }, { country: 'US' }])(
    'is not sent for an offer with %o',
    async fields => {
      expect(await importOffers(fields)).toEqual([]);
    },
  );

  describe('of a film over two years old', () => {
    beforeEach(() =>
      server.importRows({ films: [{ id: 'film', year: 2024 }] }),
    );

    test('is not sent for a followed director', async () => {
      expect(await importOffers({})).toEqual([]);
    });

    test.each([
      ['Followed film', () => user.follow('film', 'film')],
      ['Saved film', saveUnlinkedFilm],
    ])('is sent for a %s', async (detail, chooseFilm) => {
      await chooseFilm();
      expect(await importOffers({})).toMatchObject([
        { kind: 'streaming', detail },
      ]);
    });
  });
});

test("GET /services lists the country's streaming services", async () => {
  await importOffers(
    {},
    { service_name: 'Commons TV', kind: 'free' },
    { service_name: 'Rental Shop', kind: 'rent' },
    { service_name: 'Stateside', country: 'US' },
  );
  expect((await user.get('/services')).items).toMatchObject([
    { name: 'Commons TV' },
    { name: 'Lumen' },
  ]);
});
