export interface Palette {
  /** Upper background color. */
  sky: string;
  /** Lower background color, or the secondary color of a flat design. */
  horizon: string;
  accent: string;
  mid: string;
  dark: string;
  /** Title color. */
  ink: string;
}

type PaletteRow = [
  sky: string,
  horizon: string,
  accent: string,
  mid: string,
  dark: string,
  ink: string,
];

function createPalettes(rows: PaletteRow[]): Palette[] {
  return rows.map(([sky, horizon, accent, mid, dark, ink]) => ({
    sky,
    horizon,
    accent,
    mid,
    dark,
    ink,
  }));
}

/** Bright horizons. `ink` contrasts with `dark`. */
export const DUSK_PALETTES = createPalettes([
  ['#2e1030', '#f8a850', '#fff1bd', '#d9480f', '#3a1206', '#ffe9c7'],
  ['#0c2447', '#d8f0f7', '#ffffff', '#4a90c2', '#0a1a30', '#eaf6ff'],
  ['#231052', '#ffb38a', '#fff0d6', '#c93f86', '#1f0b33', '#ffd9e6'],
  ['#052e36', '#f4e3a1', '#fffbe3', '#2a9d8f', '#062226', '#f7ecc0'],
  ['#1a0306', '#ff7a45', '#ffe2a8', '#b3121f', '#170305', '#ffffff'],
  ['#1f5673', '#ffe08a', '#fffdf2', '#e0a04a', '#2b1a10', '#ffe08a'],
  ['#141a3c', '#f9c9c0', '#fff4ee', '#6f72b8', '#12142e', '#ffe3dc'],
  ['#15191d', '#d5dbd6', '#f0452f', '#66757b', '#0e1113', '#f3f1ea'],
]);

/** Dark throughout. `ink` contrasts with every color but `accent`. */
export const NIGHT_PALETTES = createPalettes([
  ['#02040f', '#0a2a5c', '#dcecff', '#0e3f7e', '#030a1a', '#ffffff'],
  ['#16002e', '#a3176b', '#5ff0ff', '#5c0f56', '#0c0018', '#ff8fcb'],
  ['#050202', '#5c0a10', '#ff9a62', '#8c1519', '#070202', '#ffe9dc'],
  ['#010d0e', '#0b4f4c', '#c8ffd9', '#11665e', '#021011', '#e2fff0'],
  ['#0b0703', '#5a330b', '#ffd166', '#8a4f10', '#0d0803', '#ffe3a1'],
  ['#08061f', '#372a85', '#ffc9a3', '#4d3aa8', '#08061a', '#f1e9ff'],
  ['#04121f', '#135a7a', '#ffe27a', '#14607f', '#030d16', '#fff0b3'],
]);

/** Paper backgrounds. `ink` contrasts with `sky`. */
export const DAY_PALETTES = createPalettes([
  ['#e2eae0', '#7fa893', '#ffd84d', '#5f8f7b', '#0c281d', '#1b3329'],
  ['#f3e8d0', '#f3e8d0', '#e03131', '#3391d6', '#0b2a40', '#14324a'],
  ['#fde7dc', '#f6b8a6', '#f2a007', '#d1566b', '#3f1530', '#4a1733'],
  ['#dff3f7', '#9ad7e0', '#ff6b4a', '#1d9aa3', '#07353f', '#0a3a46'],
  ['#fdf0c9', '#f7cd78', '#d93a26', '#d98324', '#3b1d0c', '#47210b'],
  ['#ebe6f7', '#bdb2e3', '#ff8f5e', '#7466bd', '#1d1745', '#251d57'],
  ['#eceeee', '#b9c4c9', '#d6202f', '#62798a', '#111b24', '#16212b'],
]);

/** Flat poster inks. `ink` and `dark` contrast with `sky`. */
export const GRAPHIC_PALETTES = createPalettes([
  ['#fab005', '#f08c00', '#fff6dc', '#d9381e', '#17130b', '#17130b'],
  ['#d3281c', '#a81a13', '#fbeed7', '#f5a623', '#160c0b', '#fff6e6'],
  ['#f1e7d3', '#e0d0b0', '#ffffff', '#d6342a', '#1a1d2b', '#1a1d2b'],
  ['#0e7c80', '#0a6166', '#fdf1d6', '#ff8a5c', '#07232b', '#fdf1d6'],
  ['#f7b2b7', '#ef929f', '#fff7ef', '#d12f57', '#2b1638', '#2b1638'],
  ['#2447b8', '#1a3591', '#f6f1e4', '#ffc233', '#0b1233', '#ffffff'],
  ['#b7dcc4', '#93c7a9', '#fffbea', '#ee5d36', '#12302a', '#12302a'],
]);
