import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

export const PICTURE_WIDTHS = { thumbnail: 300, large: 780 };

const MAX_INPUT_PIXELS = 100_000_000;
const MAX_HEIGHT_TO_WIDTH_RATIO = 2;

// Each picture is read once, so libvips's cache would only hold memory.
sharp.cache(false);

function resizeToWidth(picture: Sharp, width: number) {
  return picture.resize(width, width * MAX_HEIGHT_TO_WIDTH_RATIO, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Decodes the file once, upright and at the largest size that is served. */
export async function decodePicture(filePath: string) {
  // Given a path instead of bytes, an SVG could include the files beside it.
  const bytes = await readFile(filePath);
  try {
    const source = sharp(bytes, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    });
    const { data, info } = await resizeToWidth(source, PICTURE_WIDTHS.large)
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return sharp(data, { raw: { width, height, channels } });
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new Error(`the picture cannot be decoded (${reason})`);
  }
}

export function encodePicture(picture: Sharp, width: number) {
  return resizeToWidth(picture.clone(), width)
    .webp({ quality: 80, effort: 2 })
    .toBuffer();
}
