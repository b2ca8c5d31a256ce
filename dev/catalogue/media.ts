import { renderLogo } from '../art/logo';
import { renderPortrait } from '../art/portrait';
import { renderPoster } from '../art/poster';
import { renderTrailer } from '../art/trailer';
import {
  getLogoPath,
  getPortraitPath,
  getPosterPath,
  TRAILER_PATH,
} from './mediaPaths';
import { FILMS, PEOPLE, SERVICES, STUDIOS } from './source';

interface MediaFile {
  path: string;
  render: () => Promise<Buffer>;
}

function listPosters(): MediaFile[] {
  return FILMS.flatMap(film => {
    const composition = film.poster;
    if (!composition) return [];
    // Consecutive variants give films with one composition distinct palettes.
    const variant = FILMS.filter(other => other.poster === composition).indexOf(
      film,
    );
    return {
      path: getPosterPath(film.id),
      render: () => renderPoster(film, { composition, variant }),
    };
  });
}

function listPortraits(): MediaFile[] {
  return PEOPLE.filter(person => person.omit !== 'photo').map(person => ({
    path: getPortraitPath(person.id),
    render: () => renderPortrait(person),
  }));
}

function listLogos(): MediaFile[] {
  return [...STUDIOS, ...SERVICES].flatMap(({ id, emblem, color }) =>
    emblem && color
      ? { path: getLogoPath(id), render: () => renderLogo(emblem, color) }
      : [],
  );
}

export function listMediaFiles(): MediaFile[] {
  return [
    { path: TRAILER_PATH, render: renderTrailer },
    ...listPosters(),
    ...listPortraits(),
    ...listLogos(),
  ];
}
