import { sql } from 'kysely';
import { compileQuery, queryBuilder } from '../../database/compiledQuery';
import type { Database } from '../../database/connection';
import { buildSegment, type EntryRow, type Segment } from './segment';

/** Other requests run between batches. */
const BATCH_SIZE = 2000;
/** Every import rebuilds the segment of changed entries, so it is merged when it passes this size. */
export const MAX_CHANGED_ENTRIES = 5000;

interface Revision {
  revision: number;
  token: string;
}

export const LATEST_REVISION = queryBuilder
  .selectFrom('search_revisions')
  .orderBy('revision', 'desc')
  .limit(sql.lit(1));

const loadLatestRevision = compileQuery(() => LATEST_REVISION.selectAll());

/** An entry that a later import changes meanwhile is left out, and comes with that import's revision. */
async function* readEntries(
  db: Database,
  firstRevision: number,
  lastRevision: number,
) {
  let cursor: { revision: number; entry_number: number } | undefined = {
    revision: firstRevision,
    entry_number: 0,
  };
  while (cursor) {
    const rows: (EntryRow & { revision: number })[] = await db
      .selectFrom('search_entries')
      .select([
        'revision',
        'entry_number',
        'target_type',
        'target_id',
        'year',
        'popularity',
      ])
      // pg parses JSON several times faster than an array.
      .select(({ fn, ref }) => fn.toJson(ref('names')).as('names'))
      .where(
        sql<boolean>`(revision, entry_number) > (${cursor.revision}, ${cursor.entry_number})`,
      )
      .orderBy('revision')
      .orderBy('entry_number')
      .limit(sql.lit(BATCH_SIZE))
      .execute();
    const batch = rows.filter(row => row.revision <= lastRevision);
    yield batch;
    cursor = batch[BATCH_SIZE - 1];
  }
}

/** A server's index of search_entries: a segment of all entries, and one of those changed since. */
class SearchIndex {
  /** An entry of a later segment replaces the same entry of an earlier one. */
  current: { token: string | null; segments: Segment[] } = {
    token: null,
    segments: [],
  };
  private base?: Revision & { segment: Segment };
  private pendingLoad?: Promise<void>;
  private pendingMerge?: Promise<void>;

  constructor(private readonly db: Database) {}

  /** Returns segments that include every import committed before this call. */
  async getLatestSegments() {
    // A load that is already running may have looked for imports before this call.
    await this.pendingLoad;
    await (this.pendingLoad ??= this.loadChanges().finally(() => {
      this.pendingLoad = undefined;
    }));
    return this.current.segments;
  }

  private async loadChanges() {
    for (;;) {
      const [latest] = await loadLatestRevision(this.db, {});
      if (!latest) {
        this.current = { token: null, segments: [] };
        return;
      }
      const { token, revision } = latest;
      const { base, current } = this;
      if (token === current.token && base?.segment === current.segments[0]) {
        return;
      }

      if (base && (await this.hasRevision(base))) {
        const changes = await buildSegment(
          readEntries(this.db, base.revision + 1, revision),
        );
        this.current = { token, segments: [base.segment, changes] };
        if (changes.loadedEntryNumbers.length > MAX_CHANGED_ENTRIES) {
          this.startMerge(latest);
        }
      } else {
        this.current = { token, segments: [await this.loadBase(latest)] };
      }
    }
  }

  private hasRevision({ revision, token }: Revision) {
    return this.db
      .selectFrom('search_revisions')
      .select('revision')
      .where(({ and }) => and({ revision, token }))
      .executeTakeFirst();
  }

  private async loadBase(latest: Revision) {
    const segment = await buildSegment(
      readEntries(this.db, 0, latest.revision),
    );
    this.base = { ...latest, segment };
    return segment;
  }

  /** Searches use the current segments meanwhile. After a failure, the next import starts it again. */
  private startMerge(latest: Revision) {
    this.pendingMerge ??= Promise.allSettled([
      this.loadBase(latest).then(() => this.getLatestSegments()),
    ]).then(() => {
      this.pendingMerge = undefined;
    });
  }
}

const indexes = new WeakMap<Database, SearchIndex>();

/** Returns the one index that the users of the pool `db` share. */
export function getSearchIndex(db: Database) {
  const index = indexes.get(db) ?? new SearchIndex(db);
  indexes.set(db, index);
  return index;
}
