import { expect, it } from 'vitest';
import { copyRows } from '../../src/catalogue/rows/copy';
import { runInTransaction } from '../../src/catalogue/transaction';
import { CATALOGUE, setUpImporter } from './support';

const { server, importFiles, selectRows } = await setUpImporter();

it('runs simultaneous imports one after the other', async () => {
  const reports = await Promise.all([
    importFiles(CATALOGUE),
    importFiles(CATALOGUE),
  ]);

  expect(reports.map(report => report.changes.films?.added).sort()).toEqual([
    0, 2,
  ]);
});

it('rejects when the connection is dropped in the middle of a COPY', async () => {
  async function* generateBatches() {
    for (let index = 0; ; index += 1) {
      yield [[`p${index}`, 'Ada Vale']];
      await selectRows(`
        select pg_terminate_backend(pid) from pg_stat_progress_copy where datname = current_database()
      `);
    }
  }

  const result = runInTransaction(
    server.context.pool,
    false,
    (_transaction, client) =>
      copyRows(client, 'people', ['id', 'name'], generateBatches()),
  );

  await expect(result).rejects.toThrow();
});
