import { createRandom, type Random } from '../random';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  fillGradient,
  fillPath,
  mixColors,
  rasterizeSvg,
  strokePath,
} from '../svg';
import { HAIRSTYLES } from './hairstyles';

interface PortraitSubject {
  id: string;
  gender: 'f' | 'm';
}

const SIZE = 320;
const INK = '#1c1416';
/** Pairs each skin color with hair colors that contrast with it. */
const COLORINGS = [
  {
    skinColors: ['#f8d9c2', '#f0c5a2', '#e5b48a'],
    hairColors: [
      '#17131a',
      '#2c1b16',
      '#4d2c1b',
      '#7d3a1c',
      '#a87836',
      '#9d9ca4',
    ],
  },
  {
    skinColors: ['#d09a6c', '#ad744b', '#875637'],
    hairColors: [
      '#17131a',
      '#1d1512',
      '#241a1c',
      '#2c1b16',
      '#331d12',
      '#bdbcc2',
    ],
  },
];
const BACKDROP_COLORS = [
  '#e8825a',
  '#e9b949',
  '#58ab94',
  '#5b9bd5',
  '#9784d6',
  '#dd7f9b',
  '#7fa7b3',
  '#9db56b',
];
const CLOTHING_COLORS = [
  '#1d2436',
  '#232323',
  '#6e1f2c',
  '#17483f',
  '#2d3f7c',
  '#4b2e5c',
  '#3d4450',
];

/** Draws the right-hand `shapes` and their mirror image. */
function mirrorShapes(...shapes: string[]): string {
  return shapes.join('') + applyTransform('scale(-1 1)', ...shapes);
}

function drawTorso(neckColor: string, random: Random): string {
  const cloth = random.pickItem(CLOTHING_COLORS);
  const trim = mixColors(cloth, '#ffffff', 0.18);
  const collars = [
    fillPath('M-29 76Q0 90 29 76L33 108Q0 128-33 108Z', trim),
    strokePath('M-29 96Q0 134 29 96', trim, 8),
    mirrorShapes(
      fillPath('M-1 116L26 88L36 98L14 170H-1Z', '#f4efe6'),
      fillPath('M32 92L56 112L44 124L50 134L12 175Z', trim),
    ),
  ];
  return [
    fillPath(
      'M-126 190Q-124 116-66 106L-26 92H26L66 106Q124 116 126 190Z',
      cloth,
    ),
    fillPath('M-24 40H24L27 98Q0 136-27 98Z', neckColor),
    random.pickItem(collars),
  ].join('');
}

function drawEyes(
  browColor: string,
  browWidth: number,
  random: Random,
): string {
  return mirrorShapes(
    fillPath('M13 2Q24-10 36 1Q25 9 13 2Z', '#fffaf4'),
    drawCircle(24, 0, 5.2, INK),
    strokePath('M13 1Q24-10 37 0', INK, 2.4),
    strokePath(
      `M12-16Q26 ${random.nextNumber(-25, -19)} 40-15`,
      browColor,
      browWidth,
    ),
  );
}

function drawMouth(lipColor: string, random: Random): string {
  return random.pickItem([
    fillPath('M-18 42Q-6 37 0 40Q6 37 18 42Q0 58-18 42Z', lipColor) +
      strokePath('M-18 42Q0 48 18 42', mixColors(lipColor, INK, 0.5), 1.6),
    fillPath('M-21 39Q0 41 21 39Q14 56 0 56Q-14 56-21 39Z', lipColor) +
      fillPath('M-16 42H16Q0 55-16 42Z', '#ffffff'),
  ]);
}

function drawGlasses(random: Random): string {
  const lens = random.pickItem([
    'M8 0a18 17 0 1 0 36 0a18 17 0 1 0-36 0',
    'M8-10H45V4Q44 16 32 16H20Q8 16 8 2Z',
  ]);
  return mirrorShapes(strokePath(`${lens}M0-3L8-2M45-3L57-6`, INK, 3));
}

function drawBust({ gender }: PortraitSubject, random: Random): string[] {
  const isFemale = gender === 'f';
  const { skinColors, hairColors } = random.pickItem(COLORINGS);
  const skin = random.pickItem(skinColors);
  const shadow = mixColors(skin, '#5a2416', 0.25);
  const hair = random.pickItem(hairColors);
  const hairstyle = random.pickItem(HAIRSTYLES[gender]);
  const jaw = random.nextNumber(22, 32) + (isFemale ? 0 : 12);
  const earrings = mirrorShapes(
    strokePath('M59 20a7 9 0 1 0 0.1 0', '#ffd166', 3),
  );
  const beard = applyOpacity(
    random.pickItem([0.3, 1]),
    fillPath(
      'M-58 2Q-60 82 0 84Q60 82 58 2Q50 36 28 36Q0 24-28 36Q-50 36-58 2Z',
      hair,
    ),
  );
  const accessory = isFemale ? earrings : beard;
  const tilt = `rotate(${random.nextNumber(-6, 6)} 0 60)`;

  return [
    applyTransform(tilt, fillPath(hairstyle.back, hair)),
    drawTorso(shadow, random),
    applyTransform(
      tilt,
      mirrorShapes(drawEllipse(57, 8, 9, 14, shadow)),
      fillPath(
        `M-57-10C-57-92 57-92 57-10C57 50 ${jaw} 76 0 76C${-jaw} 76-57 50-57-10Z`,
        skin,
      ),
      applyOpacity(0.16, mirrorShapes(drawEllipse(34, 24, 13, 9, '#e2483d'))),
      random.nextBoolean(0.55) ? accessory : '',
      drawEyes(mixColors(hair, INK, 0.4), isFemale ? 3.2 : 5, random),
      strokePath('M5 6L9 23Q2 30-7 25', shadow, 3),
      drawMouth(mixColors(shadow, '#b81f38', isFemale ? 0.7 : 0.3), random),
      fillPath(hairstyle.front, hair),
      random.nextBoolean(0.22) ? drawGlasses(random) : '',
    ),
  ];
}

/** Renders a square JPEG whose subject survives a circular crop. */
export async function renderPortrait(
  subject: PortraitSubject,
): Promise<Buffer> {
  const random = createRandom(subject.id);
  const color = random.pickItem(BACKDROP_COLORS);
  const backdrop = fillGradient(`M0 0H${SIZE}V${SIZE}H0Z`, [
    color,
    mixColors(color, INK, 0.35),
  ]);
  const bust = applyTransform(
    'translate(160 150) scale(1.12)',
    ...drawBust(subject, random),
  );
  return rasterizeSvg(SIZE, SIZE, backdrop + bust)
    .jpeg({ quality: 88 })
    .toBuffer();
}
