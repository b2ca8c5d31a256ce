alter type release_type add value 'limited';
alter type release_type add value 'premiere';
alter type release_type add value 'physical';
alter type release_type add value 'tv';
alter type offer_kind add value 'free' after 'stream';

create type film_status as enum ('cancelled');
create type minor_credit_kind as enum ('archive_footage', 'archive_sound', 'thanks', 'dedication', 'self');

alter table people add column aliases text[], add column biography text;
alter table studios add column aliases text[];
alter table films
  add column imdb_id text collate "C" check (imdb_id ~ '^tt\d+$'),
  add column aliases text[],
  add column status film_status;
create index films_by_imdb_id on films (imdb_id);

-- A credit is minor when all of its characters are, or without characters, all of its jobs.
create function classify_minor_credit(jobs text[], characters text[], billing_order integer)
returns minor_credit_kind language plpgsql immutable parallel safe as $$
declare
  part text;
  kind minor_credit_kind;
begin
  foreach part in array case when cardinality(characters) > 0 then characters else jobs end loop
    part := lower(part collate "C");
    kind := case
      -- Spares most credits the regular expressions.
      when not part like any ('{%archiv%,%sel%,%thanks%,%memor%,%dedicat%}') then null
      when part ~ 'archiv(e|al) (sound|audio|voice|recording)s?(\)|$)' then 'archive_sound'
      when part ~ '\(archiv(e|al)\M|archiv(e|al) footage(\)|$)' then 'archive_footage'
      when part ~ '^(with |very |special )*thanks( to)?$' then 'thanks'
      when part ~ '^(in (loving )?memory( of)?|in memoriam|dedicatee|dedication|dedicated to)$' then 'dedication'
      -- billing_order counts from 0.
      when part ~ '(^|^as | - )(him|her|them)?sel(f|ves)( ?[(,]| ?[-–] |$)' and billing_order >= 3 then 'self'
    end;
    exit when kind is null;
  end loop;
  return kind;
end
$$;

alter table credits rename column character to characters;
alter table credits
  alter column characters type text[] using array_remove(array[characters], null),
  alter column characters set not null,
  alter column characters set default '{}',
  add column jobs text[] not null default '{}';
alter table credits
  add column minor_kind minor_credit_kind
    generated always as (classify_minor_credit(jobs, characters, "order")) stored;

alter table release_dates
  -- Numbers the dates of one film, country and type from the earliest, which is 1.
  add column ordinal integer not null default 1,
  add column label text,
  add column certification text,
  drop constraint release_dates_pkey,
  add primary key (film_id, country, type, ordinal);

update ticket_sales set chain = replace(coalesce(chain, ''), U&'\00A0', ' ');
alter table ticket_sales
  alter column chain set not null,
  alter column chain set default '',
  add column format text not null default '',
  drop constraint ticket_sales_pkey,
  add primary key (film_id, country, chain, format);

alter table watch_offers add column url text check (url ~* '^https?://');

-- No new_id is also an old_id. There is no foreign key, since a removed row can return.
create table merged_ids (
  target_type target_type not null,
  old_id catalogue_id not null,
  new_id catalogue_id not null check (new_id <> old_id),
  primary key (target_type, old_id)
);
