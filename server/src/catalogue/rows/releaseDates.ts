import { sql } from 'kysely';
import type { ImportRun, StagedFile } from '../types';
import { listColumns, matchKey } from './fragments';

/**
 * Numbers the file's distinct dates, and pairs each with the stored row that it replaces:
 * the one with its date, or else the one at its ordinal whose date is gone.
 */
function joinListedDates({ table }: StagedFile) {
  return sql`(
      select
        film_id, country, type, date, label, certification, min(source) as source, min(line) as line,
        -- The padding sorts a month or year after its days.
        row_number() over (same_key order by rpad(date, 10, '9'), label nulls first, certification) as ordinal,
        array_agg(date) over same_key as dates
      from listed where not remove
      group by film_id, country, type, date, label, certification
      window same_key as (partition by film_id, country, type)
    ) staged
    left join lateral (
      select source, label, certification from release_dates stored
      where ${matchKey(table)}
        and (stored.date = staged.date or (stored.ordinal = staged.ordinal and stored.date <> all(dates)))
      order by stored.date <> staged.date, stored.ordinal <> staged.ordinal
      limit 1
    ) stored on true`;
}

/** A row without a date describes every stored date of its key. */
function joinStoredDates({ table }: StagedFile) {
  return sql`listed staged join release_dates stored on not remove and ${matchKey(table)}`;
}

/**
 * Restages release_dates.csv as whole rows keyed by their ordinal, with removals for the
 * stored dates that are left over, so that it is applied like any other file.
 */
export async function numberReleaseDates(
  run: ImportRun,
  file: StagedFile,
): Promise<StagedFile> {
  const { table } = file;
  const valueColumns = Object.keys(table.values);
  const values = valueColumns.map(column =>
    sql.id(file.valueColumns.includes(column) ? 'staged' : 'stored', column),
  );
  const hasDates = file.valueColumns.includes('date');
  const ordinal = sql.id(hasDates ? 'staged' : 'stored', 'ordinal');
  await sql`
    with listed as (delete from staged_release_dates returning *),
    numbered as (
      insert into staged_release_dates (line, remove, film_id, country, type, ordinal, ${listColumns(valueColumns)})
      select line, false, staged.film_id, staged.country, staged.type, ${ordinal}, ${sql.join(values)}
      from ${hasDates ? joinListedDates(file) : joinStoredDates(file)}
      returning film_id, country, type, ordinal
    )
    insert into staged_release_dates (remove, film_id, country, type, ordinal)
    select true, film_id, country, type, stored.ordinal from release_dates stored join listed using (film_id, country, type)
    except
    select true, * from numbered;

    analyze staged_release_dates
  `.execute(run.transaction);
  return {
    ...file,
    table: { ...table, keys: { ...table.keys, ordinal: { parse: Number } } },
    valueColumns,
  };
}

/** Adds to the history, which follows the earliest date of each film, country and type. */
export async function recordDateChanges({ transaction, now }: ImportRun) {
  await sql`
    insert into release_date_changes (film_id, country, type, previous_date, date, changed_at)
    select film_id, country, type, stored.date, staged.date, ${now}
    from staged_release_dates staged
    left join release_dates stored using (film_id, country, type, ordinal)
    where ordinal = 1 and staged.date is distinct from stored.date
    order by line
  `.execute(transaction);
}
