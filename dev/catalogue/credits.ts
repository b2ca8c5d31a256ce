import { createRandom, getCyclicItem } from '../art/random';
import {
  FILMS,
  FIXED_CREDITS,
  PEOPLE,
  type SourceCredit,
  type SourceFilm,
  type SourcePerson,
  SUPPORTING_PEOPLE,
} from './source';

type Credit = Omit<SourceCredit, 'film_id'>;

interface Production {
  film: SourceFilm;
  /** Index among the director's films. */
  filmIndex: number;
  director: SourcePerson;
  directorIndex: number;
}

const LARGE_PRODUCTION_POPULARITY = 90;
const ACTORS_PER_GENDER = 3;
/** Larger than the stride, so that ensembles overlap between directors. */
const ENSEMBLE_SIZE = 6;
const ENSEMBLE_STRIDE = 3;
const SUPPORTING_CHARACTERS = {
  f: 'Alma Bea Dinah Edith Greer Iris Lois Marta Nessa Opal Rhoda Sylvie'.split(
    ' ',
  ),
  m: 'Abel Bruno Cyril Ellis Gus Hal Ivo Lyle Moss Ned Rufus Saul'.split(' '),
};

/** Excludes people with fixed credits, whose filmographies must stay exact. */
function listAvailablePeople(profession: string): SourcePerson[] {
  return PEOPLE.filter(
    person =>
      person.professions[0] === profession &&
      !FIXED_CREDITS.some(credit => credit.person_id === person.id),
  );
}

function listFixedCredits(film: SourceFilm, role: Credit['role']): Credit[] {
  return FIXED_CREDITS.filter(
    credit => credit.film_id === film.id && credit.role === role,
  );
}

function castActors(
  production: Production,
  gender: SourcePerson['gender'],
): Credit[] {
  const { film, filmIndex, director, directorIndex } = production;
  const actors = listAvailablePeople('Actor').filter(
    actor => actor.gender === gender && actor.language === director.language,
  );
  const leads = gender === 'f' ? film.female_roles : film.male_roles;
  const supporting = film.genres.includes('Documentary')
    ? []
    : createRandom(film.id + gender).shuffleItems(
        SUPPORTING_CHARACTERS[gender],
      );

  return [...leads, ...supporting]
    .slice(0, Math.min(ACTORS_PER_GENDER, actors.length))
    .map((character, roleIndex) => {
      const ensembleIndex = (filmIndex + roleIndex) % ENSEMBLE_SIZE;
      const actor = getCyclicItem(
        actors,
        directorIndex * ENSEMBLE_STRIDE + ensembleIndex,
      );
      // The supporting names are English, so other languages leave them unset.
      const isNamed = roleIndex < leads.length || director.language === 'en';
      return {
        person_id: actor.id,
        role: 'actor',
        character: isNamed ? character : undefined,
      };
    });
}

function buildCast(production: Production): Credit[] {
  const women = castActors(production, 'f');
  const men = castActors(production, 'm');
  const alternating = women.flatMap((woman, index) => [
    woman,
    ...men.slice(index, index + 1),
  ]);
  return [...listFixedCredits(production.film, 'actor'), ...alternating];
}

function buildCrew({ film, director, directorIndex }: Production): Credit[] {
  const getCollaboratorId = (profession: string) =>
    director.professions.includes(profession)
      ? director.id
      : getCyclicItem(listAvailablePeople(profession), directorIndex).id;
  const fixedWriters = listFixedCredits(film, 'writer');
  const writers: Credit[] =
    fixedWriters.length > 0
      ? fixedWriters
      : [
          {
            person_id: getCollaboratorId('Writer'),
            role: 'writer',
            job: 'Screenplay',
          },
        ];

  return [
    { person_id: director.id, role: 'director', job: 'Director' },
    ...writers,
    {
      person_id: getCollaboratorId('Producer'),
      role: 'producer',
      job: 'Producer',
    },
    {
      person_id: getCollaboratorId('Composer'),
      role: 'other',
      job: 'Original Music Composer',
    },
    {
      person_id: getCollaboratorId('Cinematographer'),
      role: 'other',
      job: 'Director of Photography',
    },
    ...listFixedCredits(film, 'other'),
  ];
}

/** People who share a job take turns on all productions, and work together on large ones. */
function listSupportingCredits({ film, directorIndex }: Production): Credit[] {
  return SUPPORTING_PEOPLE.filter(person => {
    if (person.scope === 'large') {
      return film.popularity >= LARGE_PRODUCTION_POPULARITY;
    }
    const peers = SUPPORTING_PEOPLE.filter(({ job }) => job === person.job);
    return person === getCyclicItem(peers, directorIndex);
  });
}

/** Each director keeps one crew and rotates through one ensemble of actors. */
export function buildCreditRows() {
  const directors = PEOPLE.filter(person =>
    person.professions.includes('Director'),
  );
  const productions = directors.flatMap((director, directorIndex) =>
    FILMS.filter(film => film.director === director.id).map(
      (film, filmIndex) => ({ film, filmIndex, director, directorIndex }),
    ),
  );
  return productions.flatMap(production =>
    [
      ...buildCast(production),
      ...buildCrew(production),
      ...listSupportingCredits(production),
    ].map((credit, order) => ({
      film_id: production.film.id,
      person_id: credit.person_id,
      role: credit.role,
      job: credit.job,
      character: credit.character,
      order,
    })),
  );
}
