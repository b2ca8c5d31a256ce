import {
  type Credit,
  type FilmDetail,
  getKeyCrewRank,
  sortJobs,
} from '@forereel/core';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import type { Config } from '../config';
import { getMediaUrl } from '../media/urls';
import type { FilmPageRow } from './query';

const LEADING_CAST_SIZE = 8;
/** Keeps a dozen producers from filling the page. Every director is key crew. */
const MAX_KEY_CREW_PER_JOB = 3;

type CreditRow = FilmPageRow['credits'][number];

function listKeyCrew(crew: CreditRow[]) {
  const ranked = crew.filter(credit => getKeyCrewRank(credit) !== null);
  return Object.values(groupBy(ranked, getKeyCrewRank)).flatMap(credits =>
    credits.filter(
      ({ role }, index) => role === 'director' || index < MAX_KEY_CREW_PER_JOB,
    ),
  );
}

/** Groups credits by job, with key jobs first and minor credits last. */
function sortByJob(crew: CreditRow[]) {
  return sortBy(crew, [
    credit => getKeyCrewRank(credit) ?? Infinity,
    credit => credit.minor_kind !== null,
    credit => credit.role === 'other',
    credit => credit.jobs[0],
  ]);
}

/** `rows` are in billing order. */
export function toCastAndCrew(
  config: Config,
  rows: CreditRow[],
): Pick<FilmDetail, 'cast' | 'crew'> {
  const toCredit = (row: CreditRow, isKey: boolean): Credit => ({
    person_id: row.person_id,
    name: row.name,
    photo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    role: row.role,
    jobs: sortJobs(row.jobs),
    characters: row.characters,
    character: row.characters.join(' / ') || null,
    minor_kind: row.minor_kind,
    is_key: isKey,
  });
  const [cast, crew] = partition(rows, row => row.role === 'actor');
  const keyCrew = listKeyCrew(crew);
  return {
    cast: cast.map((row, index) => toCredit(row, index < LEADING_CAST_SIZE)),
    crew: sortByJob(crew).map(row => toCredit(row, keyCrew.includes(row))),
  };
}
