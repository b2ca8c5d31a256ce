import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawGlow,
  drawRect,
  fillGradient,
  fillPath,
  mixColors,
  repeatShape,
} from '../svg';
import {
  drawBirds,
  drawFigure,
  drawSky,
  drawStars,
  type DrawScene,
} from './shapes';

export const drawDunes: DrawScene = ({ sky, horizon, accent, mid, dark }) => [
  drawSky(740, sky, mid, horizon),
  drawCircle(300, 450, 144, accent),
  fillPath('M0 540Q110 470 280 535T600 540V900H0Z', mixColors(mid, dark, 0.3)),
  fillPath('M0 650Q200 570 380 628T600 650V900H0Z', dark),
  drawFigure(300, 612, 0.62, dark),
];

export const drawMountains: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const peakX = random.nextNumber(220, 380);
  const drawRidge = (depth: number) => {
    const points = repeatShape(11, index => {
      const y = 560 + depth * 50 - (index % 2) * 34 - random.nextNumber(0, 40);
      return `L${index * 70 - depth * 35} ${y}`;
    });
    return fillPath(
      `M-100 900${points}V900Z`,
      mixColors(mid, dark, 0.4 + depth * 0.2),
    );
  };
  return [
    drawSky(600, sky, mid, horizon),
    drawStars(random, 220),
    drawCircle(peakX > 300 ? 150 : 450, 270, 58, accent),
    applyTransform(
      `translate(${peakX} 200)`,
      fillGradient('M0 0L-95 140L-130 120L-420 450H420L170 170L130 185Z', [
        horizon,
        mid,
      ]),
      fillPath(
        'M0 0L-14 110L34 170L-10 270L60 450H420L170 170L130 185Z',
        mixColors(mid, sky, 0.65),
      ),
    ),
    repeatShape(3, drawRidge),
    fillPath('M0 700L270 648H330L600 705V900H0Z', dark),
    drawFigure(300, 650, 0.6, accent),
  ];
};

export const drawRoad: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawSky(450, sky, mid, horizon),
  drawCircle(random.nextNumber(230, 370), 400, 120, accent),
  fillPath(
    'M0 450V350H60L80 390H120L150 450H440L470 370H500L510 320H570L600 400V450Z',
    mixColors(mid, dark, 0.55),
  ),
  fillGradient('M0 448H600V720H0Z', [mid, dark]),
  fillPath('M294 448H306L600 700V900H0V700Z', dark),
  repeatShape(5, index => {
    const y = 456 + index * index * 8 + index * 12;
    return drawRect(299 - index, y, 2 + index * 2, 6 + index * 8, horizon);
  }),
  fillPath(
    'M335 600V565L347 558L358 532H422L433 558L445 565V600H428V590H352V600Z',
    mixColors(mid, dark, 0.2),
  ),
  fillPath('M364 538H416L423 557H357Z', horizon),
  repeatShape(2, index => [
    drawGlow(352 + index * 76, 573, 34, accent),
    drawCircle(352 + index * 76, 573, 7, accent),
  ]),
];

export const drawLighthouse: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => [
  drawSky(580, sky, mid, horizon),
  drawStars(random, 260),
  fillGradient('M0 570H600V700H0Z', [mid, dark]),
  applyTransform(
    random.pickItem(['translate(410 0)', 'translate(190 0) scale(-1 1)']),
    applyOpacity(
      0.45,
      fillPath('M0 250L-420 140V370L0 250L200 205V300Z', accent),
    ),
    drawGlow(0, 250, 130, accent),
    fillPath('M-26 280H26L46 590H-46Z', accent),
    fillPath('M-30 340H30L33 395H-33ZM-37 455H37L41 510H-41Z', dark),
    fillPath('M-38 272H38V286H-38ZM-30 230L0 198L30 230Z', dark),
    drawRect(-19, 230, 38, 42, accent),
    fillPath(
      'M-420 690H-240L-170 630L-120 620L-80 570H90L200 540V900H-420Z',
      dark,
    ),
  ),
  drawBirds(random, 410, dark),
];

export const drawViaduct: DrawScene = (
  { sky, horizon, accent, mid, dark },
  random,
) => {
  const arches = repeatShape(
    5,
    index => `M${18 + index * 120} 670h84V520a42 42 0 0 0-84 0Z`,
  );
  return [
    drawSky(680, sky, mid, horizon),
    drawCircle(random.nextNumber(180, 330), 330, 150, accent),
    fillPath('M0 620L130 550L290 630L470 560L600 610V700H0Z', mid),
    fillPath(`M0 445H600V900H0Z${arches}`, dark),
    repeatShape(3, index => drawRect(index * 116 - 10, 394, 110, 46, dark)),
    repeatShape(12, index => drawRect(index * 29 - 4, 404, 13, 15, horizon)),
    fillPath('M340 440V386H380V402H425V378H441V402H452L468 440Z', dark),
    repeatShape(16, index => drawCircle(8 + index * 29, 440, 7, dark)),
    drawGlow(460, 416, 44, accent),
    repeatShape(7, index =>
      applyOpacity(
        0.5 - index * 0.06,
        drawCircle(
          428 - index * index * 5 - index * 12,
          360 - index * 19,
          12 + index * 6,
          dark,
        ),
      ),
    ),
  ];
};
