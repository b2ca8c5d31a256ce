// Regenerates the images in app/assets and the favicon: npx tsx dev/art/brand.ts
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Sharp } from 'sharp';
import type { CompositionName } from './compositions';
import { drawPoster, POSTER_HEIGHT, POSTER_WIDTH } from './poster';
import { getCyclicItem } from './random';
import {
  applyTransform,
  drawCircle,
  fillGradient,
  rasterizeSvg,
  repeatShape,
} from './svg';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../app/assets');
const ACCENT = '#E50914';
const MARK_WIDTH = 176;
const MARK_HEIGHT = 140;

function drawMark(dotColor: string): string {
  const frame =
    '<rect x="8" y="8" width="160" height="124" rx="26" fill="none" stroke="#fff" stroke-width="16"/>';
  return frame + drawCircle(122, 54, 22, dotColor);
}

/** Centers the mark in a square of `size`, at `widthRatio` of its width. */
function renderIcon(
  size: number,
  widthRatio: number,
  { background = '', dotColor = ACCENT } = {},
): Sharp {
  const scale = (size * widthRatio) / MARK_WIDTH;
  const transform = `translate(${size / 2} ${size / 2}) scale(${scale}) translate(${-MARK_WIDTH / 2} ${-MARK_HEIGHT / 2})`;
  return rasterizeSvg(
    size,
    size,
    background + applyTransform(transform, drawMark(dotColor)),
  );
}

/** A poster with rounded corners, centered on the origin. */
function drawPosterCard(title: string, composition: CompositionName): string {
  const id = title.toLowerCase().replaceAll(' ', '-');
  const poster = drawPoster(
    { id, title, genres: [] },
    { composition, variant: 0 },
  );
  return applyTransform(
    `translate(${-POSTER_WIDTH / 2} ${-POSTER_HEIGHT / 2})`,
    `<clipPath id="${id}"><rect width="${POSTER_WIDTH}" height="${POSTER_HEIGHT}" rx="40"/></clipPath>`,
    `<g clip-path="url(#${id})">${poster}</g>`,
  );
}

const saltMeridian = drawPosterCard('Salt Meridian', 'dunes');
const lowOrbit = drawPosterCard('Low Orbit', 'orbit');
const nightFerry = drawPosterCard('Night Ferry', 'skyline');

function renderWelcomeWall(): Sharp {
  const cards = [
    drawPosterCard('Eyewitness Seven', 'eye'),
    saltMeridian,
    lowOrbit,
    drawPosterCard('Gannet', 'sailboat'),
    drawPosterCard('The Long Thaw', 'mountains'),
    drawPosterCard('Nine Keys', 'rings'),
    drawPosterCard('Paper Tides', 'waves'),
    nightFerry,
    drawPosterCard('Heliopause', 'planet'),
    drawPosterCard('The Quiet Acre', 'forest'),
    drawPosterCard('Redline County', 'road'),
    drawPosterCard('Wild Chicory', 'flowers'),
  ];
  const grid = repeatShape(16, index => {
    const x = ((index % 4) - 1) * (POSTER_WIDTH + 50);
    const y = (Math.floor(index / 4) - 1) * (POSTER_HEIGHT + 50);
    return applyTransform(`translate(${x} ${y})`, getCyclicItem(cards, index));
  });
  const wall = applyTransform(
    'translate(400 720) rotate(-9) scale(0.635)',
    grid,
  );
  return rasterizeSvg(1170, 1500, wall)
    .flatten()
    .jpeg({ quality: 82, mozjpeg: true, chromaSubsampling: '4:4:4' });
}

function renderPaywallPosters(): Sharp {
  const fan = [
    applyTransform('translate(195 252) rotate(-9) scale(0.44)', lowOrbit),
    applyTransform('translate(645 252) rotate(9) scale(0.44)', nightFerry),
    applyTransform('translate(420 240) scale(0.51)', saltMeridian),
  ];
  return rasterizeSvg(840, 480, fan.join('')).png({
    compressionLevel: 9,
    adaptiveFiltering: true,
  });
}

const images = {
  'icon.png': renderIcon(1024, 0.62, {
    background: fillGradient('M0 0H1024V1024H0Z', ['#1f1f1f', '#000000']),
  }).flatten(),
  // Android's safe zone is a circle with 61% of the icon's width.
  'adaptive-icon.png': renderIcon(1024, 0.42),
  'splash-icon.png': renderIcon(512, 0.6),
  'notification-icon.png': renderIcon(96, 0.88, { dotColor: '#ffffff' }),
  'mark.png': rasterizeSvg(MARK_WIDTH, MARK_HEIGHT, drawMark(ACCENT)),
  'welcome-wall.jpg': renderWelcomeWall(),
  'paywall-posters.png': renderPaywallPosters(),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, image] of Object.entries(images)) {
  await image.toFile(join(OUTPUT_DIRECTORY, fileName));
}
await renderIcon(64, 0.75, {
  background: '<rect width="64" height="64" rx="14"/>',
}).toFile(join(import.meta.dirname, '../favicon.png'));
