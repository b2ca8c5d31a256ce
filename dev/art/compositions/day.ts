import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
} from '../svg';
import { drawBirds, drawSea, drawSky, type DrawScene } from './shapes';

export const drawForest: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawSky(900, sky, mixColors(sky, horizon, 0.6), horizon),
  repeatShape(4, depth =>
    repeatShape(9, index => {
      const x = index * 76 + random.nextNumber(-24, 24);
      const top = 340 + depth * 95 + random.nextNumber(0, 90);
      return fillPath(
        `M${x} ${top}l95 560h-190Z`,
        mixColors(mid, dark, depth / 3),
      );
    }),
  ),
  drawGlow(300, 745, 70, accent),
  drawRect(286, 727, 28, 36, accent),
];

export const drawWaves: DrawScene = (palette, random) => [
  drawSky(900, palette.sky, palette.horizon),
  drawCircle(420, 425, 84, palette.accent),
  drawSea(palette, random, 480),
];

export const drawSailboat: DrawScene = (palette, random) => [
  drawSky(760, palette.sky, palette.horizon),
  applyOpacity(0.6, drawCircle(300, 560, 205, '#ffffff')),
  drawBirds(random, 350, palette.mid),
  applyTransform(
    `translate(300 680) rotate(${random.nextNumber(-9, 9)})`,
    fillPath('M-4-320Q-40-160-140-45H-4Z', palette.accent),
    fillPath('M10-290Q120-170 125-45H10Q45-160 10-290Z', palette.mid),
    strokePath('M0-330V0', palette.dark, 6),
    fillPath('M-160-28H175Q140 60 80 70H-110Z', palette.dark),
  ),
  drawSea(palette, random, 715),
];

export const drawBalloon: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const envelope =
    'M-28 170C-70 110-140 70-140-10A140 140 0 0 1 140-10C140 70 70 110 28 170Z';
  const balloon = [
    repeatShape(3, index =>
      applyTransform(
        `scale(${1 - index * 0.36} 1)`,
        fillPath(envelope, index === 1 ? '#fffaf0' : accent),
      ),
    ),
    strokePath('M-26 170L-18 205M26 170L18 205', dark, 3),
    fillPath('M-24 203H24L19 236H-19Z', dark),
  ];
  return [
    drawSky(900, sky, horizon),
    repeatShape(4, index => {
      const x = (index % 2) * 400 + random.nextNumber(-40, 50);
      return applyOpacity(
        0.75,
        fillPath(
          `M${x} ${440 + index * 85}a30 30 0 0 1 40-28a48 48 0 0 1 92-6a34 34 0 0 1 48 34Z`,
          '#ffffff',
        ),
      );
    }),
    fillPath('M0 790Q140 720 320 800T600 770V900H0Z', mid),
    fillPath('M0 860Q220 870 380 830T600 840V900H0Z', dark),
    applyTransform(
      `translate(${random.pickItem([85, 515])} 660) scale(0.25)`,
      ...balloon,
    ),
    applyTransform(
      `translate(300 500) rotate(${random.nextNumber(-7, 7)})`,
      ...balloon,
    ),
  ];
};

export const drawFlowers: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const petalCount = random.pickItem([6, 9, 14]);
  const flowers = Array.from({ length: 7 }, (_, index) => ({
    x: 45 + index * 85,
    y: (index % 2 ? 440 : 640) + random.nextNumber(0, 110),
    radius: random.nextNumber(32, 44),
    color: index % 2 ? accent : mid,
  }));
  return [
    drawSky(900, sky, horizon),
    ...flowers.flatMap(({ x, y }) => [
      strokePath(`M${x} ${y}V900`, dark, 5),
      fillPath(
        `M${x} ${y + 170}q4-56 58-62q-4 56-58 62v50q-4-56-58-62q4 56 58 62Z`,
        dark,
      ),
    ]),
    ...flowers.flatMap(({ x, y, radius, color }) => [
      repeatShape(petalCount, index =>
        applyTransform(
          `translate(${x} ${y}) rotate(${x + (index * 360) / petalCount})`,
          drawEllipse(radius, 0, radius, (radius * 3.2) / petalCount, color),
        ),
      ),
      drawCircle(x, y, 21, sky),
      drawCircle(x, y, 14, dark),
    ]),
  ];
};
