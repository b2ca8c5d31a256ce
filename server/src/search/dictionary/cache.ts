import type { TargetType } from '@forereel/core';
import { sql } from 'kysely';
import mapValues from 'lodash/mapValues.js';
import type { Database } from '../../database/connection';
import { Dictionary } from './dictionary';
import type { DictionaryWord } from './wordList';

/** Other requests run between batches. */
const BATCH_SIZE = 50_000;

export type Dictionaries = Record<TargetType, Dictionary>;

interface WordRow extends DictionaryWord {
  target_type: TargetType;
  revision: number;
}

const EMPTY_STATE = {
  revision: 0,
  dictionaries: {
    person: new Dictionary(),
    studio: new Dictionary(),
    film: new Dictionary(),
  },
};

/** Returns 0 when the database is behind `knownRevision`, as after a restore from a backup. */
async function getLatestRevision(db: Database, knownRevision: number) {
  const { rows } = await sql<{ revision: number | null }>`
    select max(revision)::float8 as revision from search_revisions where revision >= ${knownRevision}
  `.execute(db);
  return rows[0]?.revision ?? 0;
}

async function listWordsAfter(db: Database, revision: number) {
  const { rows } = await sql<WordRow>`
    select revision::float8, target_type, word, entry_count, is_correction_target
    from search_words changed where revision > ${revision}
    order by changed.revision limit ${sql.lit(BATCH_SIZE)}
  `.execute(db);
  return rows;
}

/** A server's copy of search_words, which follows imports by reading the rows that they change. */
export class DictionaryCache {
  private state = EMPTY_STATE;
  private pendingLoad?: Promise<void>;

  constructor(private readonly db: Database) {}

  /** Runs `task` on dictionaries that include every import committed before this call. */
  async runWithLatest<Result>(
    task: (dictionaries: Dictionaries) => Promise<Result>,
  ) {
    const { revision, dictionaries } = this.state;
    // The copy is nearly always current, so `task` does not wait for the check.
    const [result, latestRevision] = await Promise.all([
      task(dictionaries),
      getLatestRevision(this.db, revision),
    ]);
    if (revision === latestRevision) return result;

    // A load that is already running may predate the import.
    await this.pendingLoad;
    await this.refresh();
    return task(this.state.dictionaries);
  }

  refresh() {
    this.pendingLoad ??= this.loadChanges().finally(() => {
      this.pendingLoad = undefined;
    });
    return this.pendingLoad;
  }

  private async loadChanges() {
    if ((await getLatestRevision(this.db, this.state.revision)) === 0) {
      this.state = EMPTY_STATE;
    }
    for (;;) {
      const rows = await listWordsAfter(this.db, this.state.revision);
      const lastRow = rows.at(-1);
      if (!lastRow) return;
      this.state = {
        revision: lastRow.revision,
        dictionaries: mapValues(this.state.dictionaries, (dictionary, type) =>
          dictionary.applyChanges(rows.filter(row => row.target_type === type)),
        ),
      };
    }
  }
}
