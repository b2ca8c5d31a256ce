import { beforeEach, describe, expect, it } from 'vitest';
import { runWithLock } from '../../src/database/locks';
import { CATALOGUE, createDateFile, setUpImporter } from './support';

const { server, importFiles, selectRows } = await setUpImporter();

const MOVED_DATE = createDateFile('2027-07-02');

async function countDateAlerts() {
  await server.runJobs();
  return (await selectRows("select from reminders where kind = 'date_changed'"))
    .length;
}

beforeEach(async () => {
  await importFiles(CATALOGUE);
  for (const personId of ['p1', 'p1', 'p2']) {
    const user = await server.createUser();
    await user.follow('person', personId);
  }
  await server.runJobs();
});

describe('an import', () => {
  it('alerts the followers of a moved film', async () => {
    await importFiles(MOVED_DATE);

    expect(await countDateAlerts()).toBe(2);
  });

  it('queues no alerts when it is repeated', async () => {
    await importFiles(CATALOGUE);

    expect(await selectRows('select from film_changes')).toEqual([]);
  });

  it.each([
    ['films.csv', 'f1'],
    ['people.csv', 'p1'],
  ])('cancels the reminders of a row removed by %s', async (file, id) => {
    await importFiles({ [file]: `id,remove\n${id},yes` });
    await server.runJobs();

    expect(
      await selectRows(
        "select distinct status from reminders where kind = 'd0'",
      ),
    ).toEqual([{ status: 'cancelled' }]);
  });
});

describe('a dry run', () => {
  const runDryImport = () => importFiles(MOVED_DATE, { isDryRun: true });

  it('reports the changes and the number of users to alert', async () => {
    expect(await runDryImport()).toMatchObject({
      changes: { release_dates: { updated: 1 } },
      impact: { userCount: 2, alertCount: 2 },
    });
  });

  it('does not count alerts that an earlier import queued', async () => {
    await importFiles(MOVED_DATE);

    expect(await runDryImport()).toMatchObject({ impact: { userCount: 0 } });
  });

  it('saves nothing', async () => {
    await runDryImport();

    expect(await selectRows('select date from release_dates')).toEqual([
      { date: '2027-06-04' },
    ]);
  });

  it('alerts nobody', async () => {
    await runDryImport();

    expect(await countDateAlerts()).toBe(0);
  });

  it("does not need the lock that blocks users' writes", async () => {
    const report = await runWithLock(
      server.context.db,
      'catalogueCommit',
      runDryImport,
    );

    expect(report.impact).toBeDefined();
  });
});
