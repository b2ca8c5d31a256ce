import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Updates the search tables for the temporary tables changed_films, changed_people and changed_studios. */
export async function refreshSearchIndex(transaction: Database) {
  await sql`
    delete from person_highlights where person_id in (select person_id from changed_people);

    insert into person_highlights
    select person_id, array_agg(distinct role), (array_agg(film.id order by film.rating_votes desc nulls last))[1]
    from changed_people join credits using (person_id) join films film on film.id = film_id
    group by person_id
  `.execute(transaction);
}
