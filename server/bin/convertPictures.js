// The subprocess of src/media/pictures.ts. It gets one request, and sends a message for each picture.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import pMap from 'p-map';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 100_000_000;
const MAX_HEIGHT_TO_WIDTH_RATIO = 2;
const SAMPLE_SIZE = 32;
const MEMORY_CHECK_INTERVAL_MS = 2;

/**
 * @param {import('sharp').Sharp} picture
 * @param {number} width
 */
function resizeToWidth(picture, width) {
  return picture.resize(width, width * MAX_HEIGHT_TO_WIDTH_RATIO, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/**
 * Decodes the file once, upright and at the largest size that is served.
 * @param {string} filePath
 * @param {typeof import('../src/media/pictures').PICTURE_WIDTHS} widths
 */
async function convertPicture(filePath, widths) {
  // Given a path instead of bytes, an SVG could include the files beside it.
  const source = sharp(await readFile(filePath), {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_INPUT_PIXELS,
  });
  const { data, info } = await resizeToWidth(source, widths.large)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = {
    width: info.width,
    height: info.height,
    channels: info.channels,
  };

  /** @type {Record<string, Buffer>} */
  const variants = {};
  for (const [variant, width] of Object.entries(widths)) {
    variants[variant] = await resizeToWidth(sharp(data, { raw }), width)
      .webp({ quality: 80, effort: 2 })
      .toBuffer();
  }
  const sample = await sharp(data, { raw })
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { variants, sample };
}

const [{ filePaths, widths, concurrency, maxMemoryBytes }] = await once(
  process,
  'message',
);

// Each picture is read once, so libvips's cache would only hold memory.
sharp.cache(false);
// libvips has no memory limit of its own, and process.exit would wait for the decoder.
setInterval(() => {
  if (process.memoryUsage.rss() > maxMemoryBytes) {
    process.kill(process.pid, 'SIGKILL');
  }
}, MEMORY_CHECK_INTERVAL_MS).unref();

await pMap(
  filePaths,
  async (filePath, index) => {
    const conversion = await convertPicture(filePath, widths).catch(error => ({
      failure: error.message.split('\n')[0],
    }));
    await new Promise(resolve =>
      process.send?.({ index, conversion }, resolve),
    );
  },
  { concurrency },
);
