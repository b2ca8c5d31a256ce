import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { requeueTicketSales } from '../../src/alerts/recordChanges';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
  deliverAlerts,
  listPendingKinds,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, START_TIME, type TestUser } from '../support/server';
import { importAndDeliver, listPushTitles } from './support';

const TOMORROW = `${getDay(1)}T14:00:00Z`;
const ONE_ALERT = [{ kind: 'tickets', state: 'current' }];

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    release_dates: [createDateRow('2027-03-05')],
  });
  user = await createFollower(server, { reminder_days: [] });
});

function importSale(...row: Parameters<typeof createSaleRow>) {
  return importAndDeliver(server, user, 'ticket_sales', createSaleRow(...row));
}

function deliverAt(time: string) {
  server.setTime(time);
  return deliverAlerts(server, user);
}

describe('tickets', () => {
  test('is sent with the chain and link when an open sale is first seen', async () => {
    expect(await importSale(START_TIME)).toMatchObject([
      {
        kind: 'tickets',
        headline: 'Night Ferry is on sale now at Albion',
        ticket_url: 'https://example.com/buy',
      },
    ]);
  });

  test('is sent when on_sale_at arrives', async () => {
    expect(await importSale(TOMORROW)).toEqual([]);
    expect(await deliverAt(TOMORROW)).toMatchObject(ONE_ALERT);
  });

  test('is sent when a future sale is moved into the past', async () => {
    await importSale(TOMORROW);
    expect(await importSale('2027-01-08T08:00:00Z')).toMatchObject(ONE_ALERT);
  });

  test('is sent by the hourly check for a sale that no import recorded', async () => {
    await sql`insert into ticket_sales values ('film', 'GB', ${START_TIME}, 'https://example.com/buy')`.execute(
      server.context.db,
    );
    await requeueTicketSales(server.context.db, server.context.clock.now());
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ALERT);
  });

  test('is sent for a sale that was removed before opening and returns open', async () => {
    await importSale(TOMORROW);
    await importSale(TOMORROW, { remove: 'yes' });
    await deliverAt(`${getDay(2)}T10:00:00Z`);
    expect(await importSale(TOMORROW)).toMatchObject(ONE_ALERT);
  });

  test('waits for a postponed sale even when the reconciler runs after the old time', async () => {
    const newTime = `${getDay(3)}T14:00:00Z`;
    await importSale(TOMORROW);
    await server.importRows({ ticket_sales: [createSaleRow(newTime)] });
    expect(await deliverAt(TOMORROW)).toEqual([]);
    expect(await deliverAt(newTime)).toMatchObject(ONE_ALERT);
  });

  test('is sent for each new format', async () => {
    await importSale(START_TIME);
    await importSale(START_TIME, { format: 'IMAX' });
    expect(listPushTitles(server)).toEqual([
      'Night Ferry is on sale now at Albion',
      'Night Ferry is on sale now in IMAX at Albion',
    ]);
  });

  test('is sent once for formats that open together', async () => {
    const rows = ['', 'IMAX', '70 mm'].map(format =>
      createSaleRow(START_TIME, { format }),
    );
    expect(
      await importAndDeliver(server, user, 'ticket_sales', ...rows),
    ).toMatchObject([
      { detail: expect.stringContaining('Also in 70 mm and IMAX') },
    ]);
  });

  test('is sent again for the sale of a later run', async () => {
    await importSale(START_TIME);
    server.setTime('2027-06-01T12:00:00Z');
    expect(await importSale('2027-06-01T10:00:00Z')).toHaveLength(2);
  });

  test.each([
    [
      'the open sale moves some hours later',
      [createSaleRow('2027-01-08T17:00:00Z')],
    ],
    ['another chain joins', [createSaleRow(TOMORROW, { chain: 'Lantern' })]],
    [
      'its format is renamed',
      [
        createSaleRow(START_TIME, { remove: 'yes' }),
        createSaleRow(START_TIME, { format: '2D' }),
      ],
    ],
  ])('is not repeated when %s', async (_name, rows) => {
    await importSale(START_TIME);
    await importAndDeliver(server, user, 'ticket_sales', ...rows);
    expect(await deliverAt(TOMORROW)).toMatchObject(ONE_ALERT);
  });

  test('is not repeated for an open sale that is removed and restored', async () => {
    await importSale(START_TIME);
    await importSale(START_TIME, { remove: 'yes' });
    expect(await importSale(START_TIME)).toMatchObject(ONE_ALERT);
  });

  test('opens the corrected link', async () => {
    const ticket_url = 'https://example.com/corrected';
    await importSale(START_TIME);
    expect(await importSale(START_TIME, { ticket_url })).toMatchObject([
      { ticket_url },
    ]);
  });

  test('loses its link when the sale is removed', async () => {
    await importSale(START_TIME);
    expect(await importSale(START_TIME, { remove: 'yes' })).toMatchObject([
      { state: 'outdated', ticket_url: null },
    ]);
  });

  test('is not sent for a sale that was open at follow time', async () => {
    await server.importRows({ ticket_sales: [createSaleRow(START_TIME)] });
    const laterUser = await createFollower(server);
    await requeueTicketSales(server.context.db, server.context.clock.now());
    expect(await deliverAlerts(server, laterUser)).toEqual([]);
  });

  test("is not sent for another country's sale", async () => {
    expect(await importSale(START_TIME, { country: 'US' })).toEqual([]);
  });

  test('is not sent for the sale of a run that is over', async () => {
    server.setTime('2027-05-01T10:00:00Z');
    expect(await importSale(START_TIME)).toEqual([]);
  });

  test('is not sent with its toggle off', async () => {
    await user.send('PUT', '/settings', { alerts: { tickets: false } });
    expect(await importSale(START_TIME)).toEqual([]);
  });
});

describe('tickets_soon', () => {
  const followFilm = () => user.follow('film', 'film');
  const saveFilm = () => user.send('PUT', '/film-state/film', { saved: true });

  test.each([
    ['followed', followFilm],
    ['saved', saveFilm],
  ])(
    'comes 15 minutes before the sale of a %s film',
    async (_name, chooseFilm) => {
      await importSale(TOMORROW);
      await chooseFilm();
      expect(await deliverAt(`${getDay(1)}T13:44:00Z`)).toEqual([]);
      expect(await deliverAt(`${getDay(1)}T13:45:00Z`)).toMatchObject([
        {
          kind: 'tickets_soon',
          headline: 'Night Ferry is on sale from 14:00 at Albion',
          ticket_url: 'https://example.com/buy',
        },
      ]);
    },
  );

  test('is not planned for a film that only a person links', async () => {
    await importSale(TOMORROW);
    expect(await listPendingKinds(user)).toEqual(['tickets']);
  });

  test('is not planned for a saved film that no follow links', async () => {
    await saveFilm();
    await user.unfollow('person', 'director');
    await importSale(TOMORROW);
    expect(await listPendingKinds(user)).toEqual([]);
  });

  test('is not sent once the sale has opened', async () => {
    await followFilm();
    await importSale(TOMORROW);
    expect(await deliverAt(TOMORROW)).toMatchObject(ONE_ALERT);
  });

  test('comes again when the sale is postponed after it', async () => {
    await followFilm();
    await importSale(TOMORROW);
    await deliverAt(`${getDay(1)}T13:50:00Z`);
    await importSale(`${getDay(1)}T18:00:00Z`);
    expect(await deliverAt(`${getDay(1)}T17:45:00Z`)).toMatchObject([
      { kind: 'tickets_soon', state: 'current' },
      { kind: 'tickets_soon', state: 'outdated' },
    ]);
  });
});
