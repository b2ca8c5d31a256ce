-- What an import stored while 004_search.sql was the latest migration.
insert into films (id, title, year) values ('f1', 'Low Orbit', 2027);
insert into people (id, name) values
  ('p1', 'Guillermo del Toro'), ('p2', 'Anna Anna'), ('p3', 'Андрей Тарковский');

insert into search_entries values
  ('film', 'f1', 0.1274560627319262, '<low><orbit><loworbit><#2027>', '{low,orbit,loworbit,=loworbit}', null, null),
  ('person', 'p1', 0, '<guillermo><del><toro><deltoro>', '{guillermo,del,toro,deltoro,=guillermodeltoro}', '{}', null),
  ('person', 'p2', 0, '<anna><anna>', '{anna,=annaanna}', '{}', null),
  ('person', 'p3', 0, '<андреи><тарковскии>', '{андреи,тарковскии,=андреитарковскии}', '{}', null);

insert into search_postings
select popularity, target_type, unnest(terms), target_id, document from search_entries;

insert into search_words
select target_type, term, 1, popularity, target_id, term <> 'loworbit'
from search_postings where not starts_with(term, '=');
