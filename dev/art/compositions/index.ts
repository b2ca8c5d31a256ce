import {
  DAY_PALETTES,
  DUSK_PALETTES,
  GRAPHIC_PALETTES,
  NIGHT_PALETTES,
  type Palette,
} from '../palettes';
import { TYPEFACES, type TitleBox, type Typeface } from '../title';
import * as day from './day';
import * as dusk from './dusk';
import * as graphic from './graphic';
import * as night from './night';
import type { DrawScene } from './shapes';
import * as space from './space';

export interface Composition {
  draw: DrawScene;
  palettes: Palette[];
  /** Palette index of variant 0, so that related compositions differ in color. */
  paletteOffset?: number;
  typefaces: Typeface[];
  titleBox: TitleBox;
}

const {
  classical,
  condensed,
  deco,
  display,
  geometric,
  heavy,
  literary,
  rounded,
} = TYPEFACES;

const DUSK = {
  palettes: DUSK_PALETTES,
  typefaces: [classical, condensed, literary, geometric],
  titleBox: { top: 700, height: 145 },
};
const SPACE = {
  ...DUSK,
  palettes: NIGHT_PALETTES,
  typefaces: [condensed, geometric],
};
const ORBIT = { ...SPACE, titleBox: { top: 635, height: 170 } };
const GOTHIC = { ...SPACE, typefaces: [classical, literary, display] };
const THEATRE = { ...SPACE, typefaces: [deco, display] };
const CITY = {
  ...SPACE,
  typefaces: [heavy, rounded],
  titleBox: { top: 160, height: 235 },
};
const DAY = {
  palettes: DAY_PALETTES,
  typefaces: [literary, geometric, display],
  titleBox: { top: 148, height: 150 },
};
const STORYBOOK = { ...DAY, typefaces: [rounded, display, literary] };
const SUSPENSE = {
  palettes: GRAPHIC_PALETTES,
  typefaces: [heavy, condensed],
  titleBox: { top: 682, height: 160 },
};
const COMEDY = { ...SUSPENSE, typefaces: [display, deco, rounded] };
const MOSAIC = {
  ...SUSPENSE,
  typefaces: [geometric, display, rounded],
  titleBox: { top: 650, height: 200 },
};

export const COMPOSITIONS = {
  dunes: { ...DUSK, draw: dusk.drawDunes },
  mountains: { ...DUSK, draw: dusk.drawMountains, paletteOffset: 1 },
  road: {
    ...DUSK,
    draw: dusk.drawRoad,
    paletteOffset: 4,
    typefaces: [heavy, condensed],
  },
  lighthouse: { ...DUSK, draw: dusk.drawLighthouse, paletteOffset: 6 },
  viaduct: { ...DUSK, draw: dusk.drawViaduct, paletteOffset: 7 },
  orbit: { ...ORBIT, draw: space.drawOrbit },
  eclipse: { ...SPACE, draw: space.drawEclipse, paletteOffset: 4 },
  planet: { ...SPACE, draw: space.drawPlanet, paletteOffset: 3 },
  skyline: { ...CITY, draw: night.drawSkyline, paletteOffset: 1 },
  house: { ...GOTHIC, draw: night.drawHouse, paletteOffset: 3 },
  doorway: { ...GOTHIC, draw: night.drawDoorway, paletteOffset: 2 },
  stage: { ...THEATRE, draw: night.drawStage, paletteOffset: 2 },
  forest: { ...DAY, draw: day.drawForest },
  waves: { ...DAY, draw: day.drawWaves, paletteOffset: 1 },
  flowers: { ...DAY, draw: day.drawFlowers, paletteOffset: 2 },
  sailboat: { ...STORYBOOK, draw: day.drawSailboat, paletteOffset: 3 },
  balloon: { ...STORYBOOK, draw: day.drawBalloon, paletteOffset: 3 },
  rings: { ...SUSPENSE, draw: graphic.drawRings },
  eye: { ...SUSPENSE, draw: graphic.drawEye, paletteOffset: 1 },
  stairs: { ...SUSPENSE, draw: graphic.drawStairs, paletteOffset: 1 },
  umbrella: { ...COMEDY, draw: graphic.drawUmbrella, paletteOffset: 3 },
  cocktail: { ...COMEDY, draw: graphic.drawCocktail, paletteOffset: 4 },
  tiles: { ...MOSAIC, draw: graphic.drawTiles, paletteOffset: 2 },
} satisfies Record<string, Composition>;

export type CompositionName = keyof typeof COMPOSITIONS;

export const COMPOSITION_NAMES = Object.keys(COMPOSITIONS) as CompositionName[];

export const GENRE_COMPOSITIONS: Record<string, CompositionName[]> = {
  Action: ['road', 'skyline', 'rings'],
  Adventure: ['dunes', 'mountains', 'sailboat', 'viaduct'],
  Animation: ['balloon', 'sailboat', 'planet'],
  Comedy: ['cocktail', 'tiles', 'umbrella'],
  Crime: ['skyline', 'rings', 'stairs'],
  Documentary: ['tiles', 'mountains', 'waves'],
  Drama: ['waves', 'lighthouse', 'flowers', 'viaduct', 'forest'],
  Family: ['balloon', 'sailboat'],
  Fantasy: ['forest', 'house', 'balloon'],
  History: ['viaduct', 'sailboat'],
  Horror: ['house', 'doorway', 'eclipse'],
  Music: ['stage', 'cocktail'],
  Mystery: ['forest', 'lighthouse', 'eye', 'doorway'],
  Romance: ['umbrella', 'flowers', 'waves'],
  'Science Fiction': ['orbit', 'eclipse', 'planet'],
  Thriller: ['eye', 'stairs', 'skyline', 'road'],
  War: ['viaduct', 'lighthouse'],
  Western: ['dunes', 'road'],
};
