import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  fillGradient,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
} from '../svg';
import { drawFigure, drawSky, drawStars, type DrawScene } from './shapes';

export const drawSkyline: DrawScene = (
  { sky, horizon, accent, dark },
  random,
) => [
  drawSky(900, sky, mixColors(sky, horizon, 0.65), horizon),
  repeatShape(10, towerIndex => {
    const left = towerIndex * 63 - 10;
    const top = random.nextNumber(430, 520) + (towerIndex % 2) * 80;
    const windows = repeatShape(30, index => {
      const x = left + 8 + (index % 3) * 16;
      const y = top + 24 + Math.floor(index / 3) * 42;
      return random.nextBoolean(0.15) ? drawRect(x, y, 8, 12, accent) : '';
    });
    return [drawRect(left, top, 57, 900 - top, dark), windows];
  }),
];

export const drawHouse: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const moonX = random.nextNumber(240, 360);
  return [
    drawSky(700, sky, horizon, mid),
    drawStars(random, 480),
    drawGlow(moonX, 340, 330, accent),
    drawCircle(moonX, 340, 170, accent),
    fillPath('M0 670Q300 540 600 670V900H0Z', dark),
    fillPath(
      'M185 630V470H170L205 420V380H222V400L240 378L295 450V370H283L335 265L387 370H375V460H395L430 510H415V630Z',
      dark,
    ),
    drawCircle(335, 385, 12, accent),
    repeatShape(8, index =>
      drawRect(
        208 + (index % 4) * 46,
        482 + Math.floor(index / 4) * 56,
        18,
        30,
        random.nextBoolean(0.4) ? accent : horizon,
      ),
    ),
    applyTransform(
      `translate(${random.pickItem([85, 515])} 650)`,
      strokePath('M0 0Q10-90-4-160', dark, 13),
      strokePath(
        'M4-70L-44-130L-50-175M-30-112L-70-120M2-110L46-165L44-205M30-145L70-155M-4-160L-22-215M-4-160L14-230',
        dark,
        5,
      ),
    ),
  ];
};

export const drawDoorway: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawSky(900, sky, horizon, dark, dark),
  drawGlow(300, 370, 330, mid),
  fillGradient('M215 170H385V520H215Z', [mixColors(accent, mid, 0.4), accent]),
  fillPath('M385 170L440 140V555L385 520Z', mid),
  drawCircle(428, 365, 5, accent),
  applyTransform(
    `translate(300 520) skewX(${random.nextNumber(-28, 0)})`,
    fillGradient('M-85 0H85L190 190H-190Z', [
      mixColors(accent, mid, 0.4),
      dark,
    ]),
    applyTransform('scale(1.3 -1)', drawFigure(0, 0, 1.6, dark)),
  ),
  drawFigure(300, 521, 2.1, dark),
];

export const drawStage: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const curtain = repeatShape(6, index => {
    const edge = 230 - index * 38;
    return fillPath(
      `M0 0H${edge}Q${edge} 300 ${edge * 0.3} 450Q${edge * 0.5} 540 ${edge * 0.48} 650H0Z`,
      mixColors(mid, dark, (index % 2) * 0.4),
    );
  });
  return [
    drawSky(620, sky, horizon),
    drawRect(0, 600, 600, 300, dark),
    applyOpacity(
      0.35,
      fillPath(`M${random.nextNumber(250, 350)} -40L445 620H155Z`, accent),
    ),
    drawGlow(300, 500, 200, accent),
    drawEllipse(300, 620, 146, 28, accent),
    drawFigure(290, 622, 2.1, dark),
    strokePath('M345 622V465L322 444M331 623H359', dark, 4),
    curtain,
    applyTransform('translate(600 0) scale(-1 1)', curtain),
    repeatShape(13, index => drawCircle(24 + index * 46, 668, 5, accent)),
  ];
};
