import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { NAME_TERM_PREFIX, PAIR_TERM_PREFIX } from '../text/terms';

/** Replaces the entries in staged_search_entries, with their postings and words. */
export async function applyStagedEntries(transaction: Database) {
  await sql`
    analyze staged_search_entries (target_type, target_id);

    create temporary table replaced_postings as
    with replaced as (
      delete from search_entries entry using staged_search_entries staged
      where entry.target_id = staged.target_id and entry.target_type = staged.target_type
      returning entry.*
    )
    select target_type, unnest(terms) as term, popularity, target_id from replaced;
    analyze replaced_postings;

    delete from search_postings
    where (target_type, term, popularity, target_id) in (select * from replaced_postings);

    insert into search_entries (target_type, target_id, popularity, document, terms, roles, known_for_film_id)
    select target_type, target_id, popularity, document, terms, roles, known_for_film_id
    from staged_search_entries where terms <> '{}';

    -- Index order keeps the postings of a term on adjacent pages.
    insert into search_postings (target_type, term, popularity, target_id, document)
    select target_type, term, popularity, target_id, document
    from staged_search_entries cross join unnest(terms) term
    order by term, popularity desc, target_id;

    with affected as (
      select target_type, term, bool_or(is_correction_target) as is_correction_target
      from (
        select target_type, term, term <> all(fragments) as is_correction_target
        from staged_search_entries cross join unnest(terms) term
        union all
        select target_type, term, false from replaced_postings
      ) posting
      where left(term, 1) not in (${sql.lit(NAME_TERM_PREFIX)}, ${sql.lit(PAIR_TERM_PREFIX)})
      group by target_type, term
    ),
    counted as (
      select affected.*, top.popularity, top.target_id, (
        select count(*) from search_postings where target_type = affected.target_type and term = affected.term
      ) as entry_count
      from affected
      left join lateral (
        select popularity, target_id from search_postings
        where target_type = affected.target_type and term = affected.term
        order by popularity desc, target_id limit 1
      ) top on true
    ),
    -- A word with no entries left ranks below every other completion.
    stored_words as (
      insert into search_words as stored (target_type, word, entry_count, top_popularity, top_id, is_correction_target)
      select target_type, term, entry_count, coalesce(popularity, -1), coalesce(target_id, ''), is_correction_target
      from counted order by term
      on conflict (target_type, word) do update set
        entry_count = excluded.entry_count,
        top_popularity = excluded.top_popularity,
        top_id = excluded.top_id,
        is_correction_target = excluded.is_correction_target or (stored.is_correction_target and stored.entry_count > 0),
        -- Servers do not copy popularity, so a change of votes gives them nothing to reload.
        revision = case
          when excluded.entry_count <> stored.entry_count or excluded.is_correction_target > stored.is_correction_target
          then excluded.revision else stored.revision
        end
      returning target_type, revision
    )
    insert into search_revisions
    select target_type, max(revision) from stored_words group by target_type
    on conflict (target_type) do update set revision = greatest(excluded.revision, search_revisions.revision);

    drop table replaced_postings;
    truncate staged_search_entries
  `.execute(transaction);
}
