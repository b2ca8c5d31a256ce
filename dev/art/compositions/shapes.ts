import type { Palette } from '../palettes';
import type { Random } from '../random';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  fillGradient,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
} from '../svg';

/** Returns the SVG layers of a 600x900 poster, back to front. */
export type DrawScene = (palette: Palette, random: Random) => string[];

export function drawSky(height: number, ...colors: string[]): string {
  return fillGradient(`M0 0H600V${height}H0Z`, colors);
}

export function drawStars(random: Random, maxY: number): string {
  return repeatShape(Math.round(maxY / 8), () => {
    const x = random.nextNumber(0, 600);
    const y = random.nextNumber(0, maxY);
    const star = drawCircle(x, y, random.nextNumber(0.8, 2.3), '#ffffff');
    return applyOpacity(random.nextNumber(0.2, 0.8), star);
  });
}

/** A standing figure, 100 units tall at `scale` 1, with its feet at (x, y). */
export function drawFigure(
  x: number,
  y: number,
  scale: number,
  color: string,
): string {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    drawCircle(0, -91, 9, color),
    fillPath(
      'M-4-84Q-14-80-15-68L-19-30H-10L-9 0H-3L0-30L3 0H9L10-30H19L15-68Q14-80 4-84Z',
      color,
    ),
  );
}

export function drawBirds(random: Random, top: number, color: string): string {
  const left = random.nextNumber(50, 360);
  return repeatShape(4, index => {
    const y = top + random.nextNumber(0, 70);
    return strokePath(
      `M${left + index * 44} ${y}q9-8 15 3q6-11 15-3`,
      color,
      3,
    );
  });
}

/** Bands of waves from `top` to the foot of the poster. */
export function drawSea(
  { mid, dark }: Palette,
  random: Random,
  top: number,
): string {
  const bandCount = Math.round((900 - top) / 72);
  return repeatShape(bandCount, index => {
    const start = `M${random.nextNumber(-190, 0)} ${top + index * 72}`;
    return fillPath(
      `${start}q45-48 90 0${'t90 0'.repeat(9)}V900H-200Z`,
      mixColors(mid, dark, index / (bandCount - 1)),
    );
  });
}
