import {
  applyTransform,
  drawCircle,
  fillGradient,
  fillPath,
  mixColors,
  rasterizeSvg,
  repeatShape,
  strokePath,
} from './svg';

const SIZE = 256;
const WHITE = '#ffffff';

/** Each emblem is centered on the origin, within a radius of about 85. */
const EMBLEMS = {
  arch: strokePath(
    'M-58 62V-8a58 58 0 0 1 116 0V62M-28 62V-6a28 28 0 0 1 56 0V62M-76 62H76',
    WHITE,
    12,
  ),
  bag: strokePath(
    'M-52-28H52L62 68H-62ZM-26-4V-44a26 26 0 0 1 52 0V-4',
    WHITE,
    12,
  ),
  beacon: fillPath(
    'M-14-22H14L28 78H-28ZM-14-30V-56L0-72L14-56V-30ZM24-44L84-66V-18ZM-24-44L-84-66V-18Z',
    WHITE,
  ),
  bird: fillPath(
    'M-86-50Q-30-48-10-10L0-30L10-10Q30-48 86-50Q50 10 14 28L28 72L0 54L-28 72L-14 28Q-50 10-86-50Z',
    WHITE,
  ),
  bridge: strokePath(
    'M-82 30H82M-42 58V-56M42 58V-56M-82 6Q-56-8-42-50Q0 36 42-50Q56-8 82 6M0-6V30',
    WHITE,
    10,
  ),
  cloud: fillPath(
    'M-48 44a32 32 0 0 1-4-64a46 46 0 0 1 88-8a36 36 0 0 1 10 72Z',
    WHITE,
  ),
  curtain: fillPath(
    'M-70-66H-4Q-8 0-52 20L-38 68H-70ZM70-66H4Q8 0 52 20L38 68H70Z',
    WHITE,
  ),
  fox: fillPath(
    'M-68-66L-24-30H24L68-66L74 10L0 76L-74 10ZM-44 2L-18 26L-16 8ZM44 2L16 8L18 26Z',
    WHITE,
  ),
  kite: fillPath(
    'M-4-80V-24H-56ZM4-80L56-24H4ZM-56-16H-4V80ZM4-16H56L4 80Z',
    WHITE,
  ),
  lantern:
    strokePath(
      'M-48-36H48L36 70H-36ZM-26-38V-48a26 26 0 0 1 52 0V-38',
      WHITE,
      11,
    ) + fillPath('M0-14Q38 42 0 46Q-38 42 0-14Z', WHITE),
  moon:
    fillPath('M4-70A70 70 0 1 0 70 16A56 56 0 0 1 4-70Z', WHITE) +
    drawCircle(46, -36, 11, WHITE),
  orbit: applyTransform(
    'rotate(-30)',
    strokePath('M-84 0a84 42 0 1 0 168 0a84 42 0 1 0-168 0', WHITE, 8),
    drawCircle(0, 0, 24, WHITE),
    drawCircle(60, -29, 14, WHITE),
  ),
  peak:
    fillPath('M-82 56L-22-60L12 4L34-24L82 56Z', WHITE) +
    drawCircle(50, -56, 14, WHITE),
  pine: fillPath(
    'M0-82L38-28H20L52 14H30L66 56H9V80H-9V56H-66L-30 14H-52L-20-28H-38Z',
    WHITE,
  ),
  play:
    strokePath('M-72 0a72 72 0 1 0 144 0a72 72 0 1 0-144 0', WHITE, 12) +
    fillPath('M-22-36L40 0L-22 36Z', WHITE),
  star: fillPath('M0-86Q10-10 86 0Q10 10 0 86Q-10 10-86 0Q-10-10 0-86Z', WHITE),
  sun:
    drawCircle(0, 0, 34, WHITE) +
    repeatShape(12, index =>
      applyTransform(
        `rotate(${index * 30})`,
        strokePath('M0 54V76', WHITE, 10),
      ),
    ),
  waves: repeatShape(3, index =>
    strokePath(`M-72 ${index * 42 - 42}q24-28 48 0t48 0t48 0`, WHITE, 13),
  ),
};

type EmblemName = keyof typeof EMBLEMS;

export const EMBLEM_NAMES = Object.keys(EMBLEMS) as EmblemName[];

/** Renders a square PNG: a white emblem on a gradient of `color` (#rrggbb). */
export async function renderLogo(
  emblem: EmblemName,
  color: string,
): Promise<Buffer> {
  const background = fillGradient(`M0 0H${SIZE}V${SIZE}H0Z`, [
    color,
    mixColors(color, '#000000', 0.4),
  ]);
  const foreground = applyTransform(
    `translate(${SIZE / 2} ${SIZE / 2})`,
    EMBLEMS[emblem],
  );
  return rasterizeSvg(SIZE, SIZE, background + foreground)
    .png()
    .toBuffer();
}
