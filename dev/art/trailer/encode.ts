// Writes the trailer to stdout as an H.264 MP4.
import h264 from 'h264-mp4-encoder';
import { drawFigure, drawStars } from '../compositions/shapes';
import { DUSK_PALETTES } from '../palettes';
import { createRandom, getCyclicItem } from '../random';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  fillGradient,
  fillPath,
  mixColors,
  rasterizeSvg,
  repeatShape,
} from '../svg';
import { drawTitle, TYPEFACES } from '../title';

const WIDTH = 640;
const HEIGHT = 360;
const FRAME_RATE = 24;
const FRAME_COUNT = 6 * FRAME_RATE;
const { sky, horizon, accent, mid, dark, ink } = getCyclicItem(
  DUSK_PALETTES,
  0,
);

/** Maps `progress` from the range [start, end] to [0, 1], clamped. */
function normalizeProgress(
  progress: number,
  start: number,
  end: number,
): number {
  return Math.min(1, Math.max(0, (progress - start) / (end - start)));
}

/** A sunrise over parallax dunes; `progress` runs from 0 to 1. */
function drawFrame(progress: number, caption: string): string {
  return [
    fillGradient(`M0 0H${WIDTH}V${HEIGHT}H0Z`, [
      sky,
      mixColors(sky, mid, 0.5 + progress / 2),
      horizon,
    ]),
    drawStars(createRandom('trailer'), 140),
    drawCircle(WIDTH / 2, 215 - progress * 95, 70, accent),
    repeatShape(3, depth =>
      applyTransform(
        `translate(${-progress * (depth + 1) * 50 - depth * 130} ${220 + depth * 28})`,
        fillPath(
          `M0 0q130-44 260 0${'t260 0'.repeat(4)}V200H0Z`,
          mixColors(mid, dark, 0.3 + depth * 0.35),
        ),
        depth === 2 ? drawFigure(660, -20, 0.5, dark) : '',
      ),
    ),
    applyOpacity(normalizeProgress(progress, 0.45, 0.7), caption),
  ].join('');
}

const caption = applyTransform(
  'translate(20 0)',
  drawTitle(
    'Only in cinemas',
    TYPEFACES.classical,
    { top: 306, height: 26 },
    ink,
  ),
);

const encoder = await h264.createH264MP4Encoder();
encoder.width = WIDTH;
encoder.height = HEIGHT;
encoder.frameRate = FRAME_RATE;
encoder.quantizationParameter = 22;
encoder.speed = 10;
encoder.initialize();
for (let index = 0; index < FRAME_COUNT; index++) {
  const frame = rasterizeSvg(
    WIDTH,
    HEIGHT,
    drawFrame(index / FRAME_COUNT, caption),
  );
  encoder.addFrameRgba(await frame.raw().toBuffer());
}
encoder.finalize();
process.stdout.write(encoder.FS.readFile(encoder.outputFilename));
