import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';

type Pixel = [red: number, green: number, blue: number, alpha: number];

const BUCKET_WIDTH = 52;
const MIN_ALPHA = 128;
// Lets grey win only in a picture that has almost no colour.
const GREY_WEIGHT = 50;

function getBucket([red, green, blue]: Pixel) {
  return [red, green, blue]
    .map(value => Math.floor(value / BUCKET_WIDTH))
    .join();
}

function getWeight([red, green, blue]: Pixel) {
  const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
  return chroma ** 2 + GREY_WEIGHT;
}

/**
 * Returns the most frequent colour weighted by chroma, as #rrggbb, or null for a transparent
 * picture. By frequency alone, as in sharp's stats(), most posters are black or white.
 */
export function getDominantColor(rgbaBytes: Buffer) {
  const pixels = (chunk(rgbaBytes, 4) as Pixel[]).filter(
    ([, , , alpha]) => alpha >= MIN_ALPHA,
  );
  const buckets = Object.values(groupBy(pixels, getBucket));
  const heaviestBucket = maxBy(buckets, bucket => sumBy(bucket, getWeight));
  if (!heaviestBucket) return null;
  const channels = [0, 1, 2].map(index =>
    Math.round(meanBy(heaviestBucket, index)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
