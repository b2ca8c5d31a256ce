import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font } from 'fontkit';
import { applyTransform, fillPath } from './svg';

export interface Typeface {
  font: Font;
  isUppercase: boolean;
  /** Letter spacing in em. */
  tracking: number;
  maxSize: number;
}

export interface TitleBox {
  top: number;
  height: number;
}

const CENTER_X = 300;
const MAX_WIDTH = 490;
const MAX_LINE_COUNT = 5;
/** Baseline distance, as a multiple of the cap height. */
const LINE_SPACING = 1.42;

const require = createRequire(import.meta.url);

function loadTypeface(
  family: string,
  weight: number,
  options: Partial<Typeface>,
): Typeface {
  const path = require.resolve(
    `@fontsource/${family}/files/${family}-latin-${weight}-normal.woff2`,
  );
  return {
    font: createFont(readFileSync(path)) as Font,
    isUppercase: true,
    tracking: 0,
    maxSize: 84,
    ...options,
  };
}

export const TYPEFACES = {
  classical: loadTypeface('cinzel', 500, { tracking: 0.1, maxSize: 72 }),
  condensed: loadTypeface('bebas-neue', 400, { tracking: 0.09, maxSize: 116 }),
  heavy: loadTypeface('anton', 400, { tracking: 0.02, maxSize: 112 }),
  geometric: loadTypeface('jost', 500, { tracking: 0.18, maxSize: 66 }),
  deco: loadTypeface('limelight', 400, { tracking: 0.03 }),
  literary: loadTypeface('playfair-display', 400, { isUppercase: false }),
  display: loadTypeface('abril-fatface', 400, { isUppercase: false }),
  rounded: loadTypeface('righteous', 400, { isUppercase: false }),
};

/** Outlines one line in font units, so that rendering needs no system font. */
function outlineLine(text: string, { font, tracking }: Typeface) {
  const { glyphs, positions } = font.layout(text);
  let x = 0;
  let path = '';
  for (const [index, glyph] of glyphs.entries()) {
    path += glyph.path.translate(x, 0).toSVG();
    x += (positions[index]?.xAdvance ?? 0) + tracking * font.unitsPerEm;
  }
  return { path, width: x - tracking * font.unitsPerEm };
}

/** Wraps `text` to the shortest line length that fits in `lineCount` lines. */
function wrapText(text: string, lineCount: number): string[] {
  for (let length = 1; length < text.length; length++) {
    const lines = text.match(new RegExp(`\\S.{0,${length}}(?= |$)|\\S+`, 'g'));
    if (lines && lines.length <= lineCount) return lines;
  }
  return [text];
}

function layOutTitle(
  text: string,
  lineCount: number,
  typeface: Typeface,
  box: TitleBox,
) {
  const lines = wrapText(text, lineCount).map(line =>
    outlineLine(line, typeface),
  );
  const height =
    typeface.font.capHeight * (1 + (lines.length - 1) * LINE_SPACING);
  const scale = Math.min(
    typeface.maxSize / typeface.font.unitsPerEm,
    box.height / height,
    ...lines.map(line => MAX_WIDTH / line.width),
  );
  return { lines, height, scale };
}

/** Centers `title` in `box`, at the largest size that fits. */
export function drawTitle(
  title: string,
  typeface: Typeface,
  box: TitleBox,
  color: string,
): string {
  const text = typeface.isUppercase ? title.toUpperCase() : title;
  const { lines, height, scale } = Array.from(
    { length: MAX_LINE_COUNT },
    (_, index) => layOutTitle(text, index + 1, typeface, box),
  ).reduce((best, layout) => (layout.scale > best.scale ? layout : best));
  const top = box.top + (box.height - height * scale) / 2;

  return lines
    .map(({ path, width }, index) => {
      const x = CENTER_X - (width * scale) / 2;
      const baseline =
        top + typeface.font.capHeight * scale * (1 + index * LINE_SPACING);
      return applyTransform(
        `translate(${x} ${baseline}) scale(${scale} ${-scale})`,
        fillPath(path, color),
      );
    })
    .join('');
}
