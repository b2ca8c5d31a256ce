import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildSegment, type EntryRow, type Segment } from './segment';

/** Other requests run between batches. */
const BATCH_SIZE = 2000;
/** Every import rebuilds the segment of changed entries, so it is merged when it passes this size. */
export const MAX_CHANGED_ENTRIES = 5000;

interface Revision {
  revision: number;
  token: string | null;
}

/** An entry that a later import changes meanwhile is left out, and comes with that import's revision. */
async function* readEntries(db: Database, after: number, through: number) {
  let cursor = { revision: after + 1, entry_number: 0 };
  for (;;) {
    const { rows } = await sql<EntryRow & { revision: number }>`
      select revision, entry_number, target_type, target_id, year, popularity, to_json(names) as names
      from search_entries where (revision, entry_number) > (${cursor.revision}, ${cursor.entry_number})
      order by revision, entry_number limit ${sql.lit(BATCH_SIZE)}
    `.execute(db);
    const batch = rows.filter(row => row.revision <= through);
    yield batch;
    const lastRow = batch[BATCH_SIZE - 1];
    if (!lastRow) return;
    cursor = lastRow;
  }
}

/** A server's index of search_entries: a segment of all entries, and one of those changed since. */
class SearchIndex {
  segments: Segment[] = [];
  private token: string | null = null;
  private catalogueVersion?: string;
  private base?: Revision & { segment: Segment };
  private pendingLoad?: Promise<void>;
  private isMerging = false;

  constructor(private readonly db: Database) {}

  /** Returns current segments. A `catalogueVersion` that the last call also had saves the query. */
  async getSegments(catalogueVersion?: string) {
    if (catalogueVersion && catalogueVersion === this.catalogueVersion) {
      return this.segments;
    }
    // A load that is already running may have looked for imports before this call.
    await this.pendingLoad;
    await (this.pendingLoad ??= this.loadChanges().finally(() => {
      this.pendingLoad = undefined;
    }));
    this.catalogueVersion = catalogueVersion;
    return this.segments;
  }

  private async loadChanges(): Promise<void> {
    const { db, base } = this;
    const [latest = { revision: 0, token: null }] = await db
      .selectFrom('search_revisions')
      .selectAll()
      .orderBy('revision', 'desc')
      .limit(1)
      .execute();
    if (latest.token === this.token) return;

    if (base && (await this.hasRevision(base))) {
      const entries = readEntries(db, base.revision, latest.revision);
      const changes = await buildSegment(entries);
      const replacedEntryNumbers = changes.loadedEntryNumbers;
      this.segments = [{ ...base.segment, replacedEntryNumbers }, changes];
      if (replacedEntryNumbers.length > MAX_CHANGED_ENTRIES) {
        void this.mergeSegments(latest);
      }
    } else {
      this.segments = [await this.loadBase(latest)];
    }
    this.token = latest.token;
    return this.loadChanges();
  }

  private hasRevision({ revision, token }: Revision) {
    return this.db
      .selectFrom('search_revisions')
      .select('revision')
      .where('revision', '=', revision)
      .where('token', '=', token)
      .executeTakeFirst();
  }

  private async loadBase(latest: Revision) {
    const entries = readEntries(this.db, 0, latest.revision);
    this.base = { ...latest, segment: await buildSegment(entries) };
    return this.base.segment;
  }

  /** Searches use both segments meanwhile. After a failure, the next import starts it again. */
  private async mergeSegments(latest: Revision) {
    if (this.isMerging) return;
    this.isMerging = true;
    const segment = await this.loadBase(latest).catch(() => undefined);
    if (segment && this.token === latest.token) this.segments = [segment];
    this.isMerging = false;
  }
}

const indexes = new WeakMap<Database, SearchIndex>();

/** Returns the one index that the users of the pool `db` share. */
export function getSearchIndex(db: Database) {
  const index = indexes.get(db) ?? new SearchIndex(db);
  indexes.set(db, index);
  return index;
}
