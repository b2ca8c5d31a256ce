import type { SourceFilm } from './source';

type Audience = 'family' | 'teen' | 'adult';

const CERTIFICATIONS: Record<Audience, Record<string, string>> = {
  family: { US: 'PG', GB: 'U', FR: 'TP', DE: '0', JP: 'G', AU: 'G', CA: 'G' },
  teen: {
    US: 'PG-13',
    GB: '12A',
    FR: 'TP',
    DE: '12',
    JP: 'PG12',
    AU: 'M',
    CA: 'PG',
  },
  adult: {
    US: 'R',
    GB: '15',
    FR: '12',
    DE: '16',
    JP: 'R15+',
    AU: 'MA15+',
    CA: '14A',
  },
};

function getAudience({ genres }: SourceFilm): Audience {
  if (genres.includes('Family') || genres.includes('Animation')) {
    return 'family';
  }
  return genres.includes('Horror') || genres.includes('Crime')
    ? 'adult'
    : 'teen';
}

/** A film without a running time is unfinished, and so has no age rating. */
export function getCertification(film: SourceFilm, country: string) {
  return film.runtime_min
    ? CERTIFICATIONS[getAudience(film)][country]
    : undefined;
}
