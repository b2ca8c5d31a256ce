import sharp, { type Sharp } from 'sharp';

export function rasterizeSvg(
  width: number,
  height: number,
  content: string,
): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  );
}

/** Interpolates two `#rrggbb` colors; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function repeatShape(
  count: number,
  draw: (index: number) => string | string[],
): string {
  return Array.from({ length: count }, (_, index) => draw(index))
    .flat()
    .join('');
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyTransform(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function applyOpacity(opacity: number, ...shapes: string[]): string {
  return `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${shapes.join('')}</g>`;
}

/** Fills `path` from top to bottom with evenly spaced `colors`. */
export function fillGradient(path: string, colors: string[]): string {
  const id = `linear${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${fillPath(path, `url(#${id})`)}`;
}

export function drawGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  const id = `glow-${color.slice(1)}`;
  const stops = [0.8, 0.4, 0.12, 0].map(
    (opacity, index) =>
      `<stop offset="${index / 3}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient>${drawCircle(x, y, radius, `url(#${id})`)}`;
}
