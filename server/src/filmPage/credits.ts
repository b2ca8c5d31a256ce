import {
  type Credit,
  type FilmDetail,
  getKeyCrewRank,
  sortJobs,
} from '@forereel/core';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import type { Config } from '../config';
import { getMediaUrl } from '../media/urls';
import type { FilmPageRow } from './query';

const LEADING_CAST_SIZE = 8;
const MAX_KEY_CREW_SIZE = 8;

type CreditRow = FilmPageRow['credits'][number];

/** Sorts the key crew first and minor credits last, with the rest grouped by job. */
function sortCrew(crew: CreditRow[]) {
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
  return {
    cast: cast.map((row, index) => toCredit(row, index < LEADING_CAST_SIZE)),
    crew: sortCrew(crew).map((row, index) =>
      toCredit(row, index < MAX_KEY_CREW_SIZE && getKeyCrewRank(row) !== null),
    ),
  };
}
