import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  repeatShape,
  strokePath,
} from '../svg';
import { drawFigure, type DrawScene } from './shapes';

const TILE_MOTIFS = [
  'M-65-65H65A130 130 0 0 1-65 65Z',
  'M-65-65H65L-65 65Z',
  'M-65 0A65 65 0 0 1 65 0ZM-65 65A65 65 0 0 1 65 65Z',
  'M-46 0a46 46 0 1 0 92 0a46 46 0 1 0-92 0',
];

function drawBackground(color: string): string {
  return drawRect(0, 0, 600, 900, color);
}

function drawRays(color: string): string {
  return repeatShape(14, index =>
    applyTransform(
      `translate(300 370) rotate(${(index * 360) / 14})`,
      fillPath('M0 0L-80-700H80Z', color),
    ),
  );
}

export const drawRings: DrawScene = ({ sky, dark }) => [
  drawBackground(sky),
  repeatShape(6, index =>
    drawCircle(300, 390, 234 - index * 39, index % 2 ? sky : dark),
  ),
];

export const drawEye: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const outline = 'M40 370Q300 110 560 370Q300 630 40 370Z';
  const irisX = random.nextNumber(270, 330);
  return [
    drawBackground(sky),
    drawRays(horizon),
    fillPath(outline, accent),
    drawCircle(irisX, 370, 116, mid),
    drawCircle(irisX, 370, 76, dark),
    drawFigure(irisX, 422, 1, accent),
    strokePath(outline, dark, 18),
  ];
};

export const drawStairs: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawBackground(sky),
  applyTransform(
    random.pickItem(['scale(1)', 'translate(600 0) scale(-1 1)']),
    drawCircle(270, 330, 185, accent),
    fillPath(`M0 650v-20${'h60v-44'.repeat(10)}V650Z`, dark),
    fillPath(`M200 650${'v-44h60'.repeat(7)}V650Z`, mid),
    fillPath(`M380 650${'v-44h60'.repeat(4)}V650Z`, horizon),
    drawFigure(270, 455, 1.9, dark),
  ),
];

export const drawUmbrella: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawBackground(sky),
  repeatShape(80, () =>
    applyOpacity(
      0.6,
      strokePath(
        `M${random.nextNumber(0, 620)} ${random.nextNumber(-20, 600)}l-9 34`,
        accent,
        3,
      ),
    ),
  ),
  fillPath('M95 350H505L450 650H40Z', sky),
  drawEllipse(300, 640, 190, 20, horizon),
  drawFigure(252, 642, 2.4, dark),
  drawFigure(346, 642, 2.2, dark),
  applyTransform(
    `translate(300 350) rotate(${random.nextNumber(-4, 10)})`,
    strokePath('M0-212V150', dark, 7),
    fillPath(`M-220 0A220 190 0 0 1 220 0${'q-55-44-110 0'.repeat(4)}Z`, mid),
    fillPath(
      'M0-190Q-105-140-110 0q55-44 110 0ZM0-190Q105-140 110 0q55-44 110 0A220 190 0 0 0 0-190Z',
      accent,
    ),
  ),
];

export const drawCocktail: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const bowl = random.pickItem([
    'M-105-130H105L0 10Z',
    'M-105-130H105Q100-20 0-15Q-100-20-105-130Z',
  ]);
  const glass = [
    fillPath(bowl, accent),
    applyTransform('scale(0.76)', fillPath(bowl, mid)),
    strokePath(`${bowl}M0-10V190M-60 192H60`, dark, 10),
  ];
  return [
    drawBackground(sky),
    drawRays(horizon),
    applyTransform('translate(163 420) rotate(13)', ...glass),
    applyTransform('translate(437 420) rotate(-13)', ...glass),
    repeatShape(18, index =>
      drawCircle(
        130 + index * 20,
        random.nextNumber(110, 250),
        random.nextNumber(4, 11),
        index % 2 ? accent : mid,
      ),
    ),
  ];
};

export const drawTiles: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawBackground(sky),
  repeatShape(16, index => {
    const x = 105 + (index % 4) * 130;
    const y = 155 + Math.floor(index / 4) * 130;
    return applyTransform(
      `translate(${x} ${y}) rotate(${random.nextIndex(4) * 90})`,
      drawRect(-65, -65, 130, 130, random.pickItem([dark, dark, horizon])),
      fillPath(random.pickItem(TILE_MOTIFS), random.pickItem([accent, mid])),
    );
  }),
];
