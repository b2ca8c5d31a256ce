import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { requeueTicketSales } from '../../src/alerts/recordChanges';
import {
  BASE_CATALOGUE,
  createFollower,
  createSaleRow,
  deliverAlerts,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, START_TIME, type TestUser } from '../support/server';

const TOMORROW = `${getDay(1)}T14:00:00Z`;

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    films: [{ id: 'film', title: 'Night Ferry', year: 1999 }],
  });
  user = await createFollower(server);
});

async function importAndDeliver(fileName: string, row: object) {
  await server.importRows({
    [fileName]: [{ film_id: 'film', country: 'GB', ...row }],
  });
  return deliverAlerts(server, user);
}

describe('tickets', () => {
  const importSale = (...row: Parameters<typeof createSaleRow>) =>
    importAndDeliver('ticket_sales', createSaleRow(...row));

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
    server.setTime(TOMORROW);
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'tickets' },
    ]);
  });

  test('is sent when a future sale is moved into the past', async () => {
    await importSale(TOMORROW);
    expect(await importSale('2027-01-08T08:00:00Z')).toMatchObject([
      { kind: 'tickets' },
    ]);
  });

  test('is sent by the hourly check for a sale that no import recorded', async () => {
    await sql`insert into ticket_sales values ('film', 'GB', ${START_TIME}, 'https://example.com/buy')`.execute(
      server.context.db,
    );
    await requeueTicketSales(server.context.db, server.context.clock.now());
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'tickets' },
    ]);
  });

  test('is sent again for the sale of a later run', async () => {
    await importSale(START_TIME);
    server.setTime('2027-06-01T12:00:00Z');
    expect(await importSale('2027-06-01T10:00:00Z')).toHaveLength(2);
  });

  test('is not repeated by a correction to the sale', async () => {
    await importSale(START_TIME);
    expect(
      await importSale('2027-01-08T09:00:00Z', { chain: 'Renamed' }),
    ).toHaveLength(1);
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

  test('is not sent for the sale of a run that is long over', async () => {
    expect(await importSale('1999-05-01T10:00:00Z')).toEqual([]);
  });

  test('is not sent with its toggle off', async () => {
    await user.send('PUT', '/settings', { alerts: { tickets: false } });
    expect(await importSale(START_TIME)).toEqual([]);
  });
});

describe('rerelease', () => {
  const importRun = (start_date: string, fields = {}) =>
    importAndDeliver('re_releases', { start_date, label: '4K', ...fields });

  test('is sent when first seen, and not as a new film', async () => {
    expect(await importRun('2027-02-21')).toMatchObject([
      { kind: 'rerelease', headline: 'Night Ferry returns Sun 21 Feb' },
    ]);
  });

  test("is sent again for next year's run", async () => {
    await importRun('2027-02-21');
    expect(await importRun('2028-02-21')).toHaveLength(2);
  });

  test('is not sent for a past run', async () => {
    expect(await importRun(getDay(-1))).toEqual([]);
  });

  test("is not sent for another country's run", async () => {
    expect(await importRun('2027-02-21', { country: 'US' })).toEqual([]);
  });
});

describe('streaming', () => {
  const importOffer = (fields = {}) =>
    importAndDeliver('watch_offers', {
      service_name: 'Lumen',
      kind: 'stream',
      ...fields,
    });

  test('is sent to Pro, naming the service', async () => {
    await user.buyPro();
    expect(await importOffer()).toMatchObject([
      { kind: 'streaming', headline: 'Night Ferry is now on Lumen' },
    ]);
  });

  test('is not sent to a free user', async () => {
    expect(await importOffer()).toEqual([]);
  });

  test.each([{ kind: 'rent' }, { country: 'US' }])(
    'is not sent for an offer with %o',
    async fields => {
      await user.buyPro();
      expect(await importOffer(fields)).toEqual([]);
    },
  );

  test('is not repeated for an offer that is removed and restored', async () => {
    await user.buyPro();
    await importOffer();
    await importOffer({ remove: 'yes' });
    await importOffer();
    expect(server.pushes).toHaveLength(1);
  });
});
