import {
  COMPOSITION_NAMES,
  COMPOSITIONS,
  GENRE_COMPOSITIONS,
  type Composition,
  type CompositionName,
} from './compositions';
import { createRandom, getCyclicItem } from './random';
import { rasterizeSvg } from './svg';
import { drawTitle } from './title';

interface PosterFilm {
  id: string;
  title: string;
  genres: string[];
}

export interface PosterStyle {
  composition: CompositionName;
  /** Any non-negative integer; selects the palette and the typeface. */
  variant: number;
}

export const POSTER_WIDTH = 600;
export const POSTER_HEIGHT = 900;
const VARIANT_COUNT = 100;

function chooseStyle({ id, genres }: PosterFilm): PosterStyle {
  const random = createRandom(id);
  const candidates = genres
    .map(genre => GENRE_COMPOSITIONS[genre])
    .find(Boolean);
  return {
    composition: random.pickItem(candidates ?? COMPOSITION_NAMES),
    variant: random.nextIndex(VARIANT_COUNT),
  };
}

export function drawPoster(
  film: PosterFilm,
  { composition, variant }: PosterStyle,
): string {
  const {
    draw,
    palettes,
    paletteOffset = 0,
    typefaces,
    titleBox,
  }: Composition = COMPOSITIONS[composition];
  const palette = getCyclicItem(palettes, paletteOffset + variant);
  const typeface = getCyclicItem(typefaces, variant);
  return [
    ...draw(palette, createRandom(film.id)),
    drawTitle(film.title, typeface, titleBox, palette.ink),
  ].join('');
}

/** Renders a JPEG. The typefaces cover only Latin characters in `film.title`. */
export async function renderPoster(
  film: PosterFilm,
  style = chooseStyle(film),
): Promise<Buffer> {
  return rasterizeSvg(POSTER_WIDTH, POSTER_HEIGHT, drawPoster(film, style))
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
