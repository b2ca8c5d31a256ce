import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawGlow,
  fillGradient,
  fillPath,
  mixColors,
  strokePath,
} from '../svg';
import { drawFigure, drawSky, drawStars, type DrawScene } from './shapes';

export const drawOrbit: DrawScene = ({ sky, horizon, accent, mid }, random) => [
  drawSky(900, sky, horizon, horizon),
  drawStars(random, 620),
  drawCircle(300, 1010, 474, mixColors(mid, accent, 0.4)),
  drawCircle(300, 1012, 468, mid),
  applyTransform(
    'translate(300 400) rotate(-20)',
    strokePath(
      'M-200 0a200 44 0 1 0 400 0a200 44 0 1 0-400 0M-70 0H70',
      accent,
      6,
    ),
    drawCircle(0, 0, 27, '#ffffff'),
  ),
];

export const drawEclipse: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawSky(700, sky, sky, horizon, mid),
  drawStars(random, 520),
  drawGlow(300, 320, 330, accent),
  drawCircle(300, 320, 152, accent),
  drawCircle(297, 323, 147, sky),
  drawGlow(405, 215, 70, '#ffffff'),
  drawCircle(405, 215, 10, '#ffffff'),
  fillPath('M0 680Q300 630 600 680V900H0Z', dark),
  drawFigure(random.nextNumber(220, 380), 660, 0.95, dark),
];

export const drawPlanet: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const drawRings = (sweepFlag: number) =>
    strokePath(
      `M-270 0A270 62 0 0 ${sweepFlag} 270 0`,
      mixColors(mid, accent, 0.7),
      16,
    ) +
    strokePath(
      `M-305 0A305 84 0 0 ${sweepFlag} 305 0`,
      mixColors(mid, accent, 0.4),
      5,
    );
  return [
    drawSky(900, sky, horizon, dark),
    drawStars(random, 680),
    applyTransform(
      `translate(300 360) rotate(${random.pickItem([-28, -16, 18, 30])})`,
      drawRings(1),
      fillGradient('M-170 0a170 170 0 1 0 340 0a170 170 0 1 0-340 0', [
        accent,
        mid,
        dark,
      ]),
      drawRings(0),
    ),
    applyOpacity(0.6, strokePath('M0 660Q240 660 420 590', accent, 3)),
    fillPath('M458 574L412 578L424 589L422 604Z', '#ffffff'),
  ];
};
