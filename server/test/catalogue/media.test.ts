import { existsSync } from 'node:fs';
import { mkdir, rm, stat, symlink } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { MediaVariant } from '../../src/media/urls';
import { createDirectory, createPicture, setUpImporter } from './support';

const RATE_LIMIT = 20;

const { server, importFiles, listErrors, listDirectoryErrors, selectRows } =
  await setUpImporter({
    RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT),
  });
const { MEDIA_DIR } = server.context.config;

const POSTER = {
  'media/posters/f1.jpg': await createPicture('red').toBuffer(),
};
const FILM = { 'films.csv': 'id,title,poster_url\nf1,Harbour,posters/f1.jpg' };

async function getStoredPath(variant: MediaVariant) {
  const [{ file_name }] = await selectRows('select file_name from media_files');
  return `${variant}/${file_name}`;
}

async function requestMedia(variant: MediaVariant, headers = {}) {
  return server.api.inject({
    url: `/media/${await getStoredPath(variant)}`,
    headers,
  });
}

async function getMetadata(variant: MediaVariant) {
  return sharp((await requestMedia(variant)).rawPayload).metadata();
}

async function importPicture(picture: Sharp) {
  return importFiles({ 'media/posters/f1.jpg': await picture.toBuffer() });
}

beforeEach(() => rm(MEDIA_DIR, { recursive: true }));
afterEach(() => mkdir(MEDIA_DIR, { recursive: true }));

describe('pictures', () => {
  it.each([
    ['thumbnail', 300, 450],
    ['large', 780, 1170],
  ] as const)('resizes to the %s variant', async (variant, width, height) => {
    await importFiles(POSTER);

    expect(await getMetadata(variant)).toMatchObject({ width, height });
  });

  it('applies the EXIF orientation, without enlarging', async () => {
    await importPicture(
      createPicture('red', 150, 100).withMetadata({ orientation: 6 }),
    );

    expect(await getMetadata('large')).toMatchObject({
      width: 100,
      height: 150,
    });
  });

  it('keeps transparency', async () => {
    await importPicture(createPicture('red').ensureAlpha(0.5).png());

    expect(await getMetadata('thumbnail')).toMatchObject({ hasAlpha: true });
  });

  it.each([
    [
      'a mostly black',
      createPicture('#d02020', 100, 40).extend({ top: 120 }).png(),
      /^#[cd].[12].[12].$/,
    ],
    ['a greyscale', createPicture('#808080').toColourspace('b-w'), /^#808080$/],
    [
      'a 16-bit',
      createPicture('#2040c0').toColourspace('rgb16').png(),
      /^#[12].[34].[bc].$/,
    ],
    [
      'a CMYK',
      createPicture('#d02020').toColourspace('cmyk'),
      /^#[b-e].[0-3].[0-3].$/,
    ],
  ])(
    'finds the colour of %s picture',
    async (_description, picture, expected) => {
      await importPicture(picture);

      const [row] = await selectRows('select dominant_color from media_files');
      expect(row.dominant_color).toMatch(expected);
    },
  );

  it('gives a poster a new URL when only its file is replaced', async () => {
    await importFiles({ ...FILM, ...POSTER });
    const user = await server.createUser();
    const previousFilm = await user.get('/films/f1');

    await importPicture(createPicture('blue'));

    const film = await user.get('/films/f1');
    expect(film.poster_url).toContain(await getStoredPath('large'));
    expect(film.poster_url).not.toBe(previousFilm.poster_url);
  });

  it('does not encode an unchanged picture again', async () => {
    await importFiles(POSTER);
    const storedPath = path.join(MEDIA_DIR, await getStoredPath('large'));
    const { ino } = await stat(storedPath);

    await importFiles(POSTER);

    expect(await stat(storedPath)).toMatchObject({ ino });
  });

  it('restores a picture that is missing from MEDIA_DIR', async () => {
    await importFiles(POSTER);
    await rm(MEDIA_DIR, { recursive: true });

    await importFiles(POSTER);

    expect((await requestMedia('large')).statusCode).toBe(200);
  });

  it('accepts a path that an earlier import supplied', async () => {
    await importFiles(POSTER);

    expect(await listErrors(FILM)).toEqual([]);
  });

  it('writes no file in a dry run', async () => {
    await importFiles(POSTER, { isDryRun: true });

    expect(existsSync(MEDIA_DIR)).toBe(false);
  });

  it.each([
    ['text', 'not a picture'],
    ['a truncated picture', POSTER['media/posters/f1.jpg'].subarray(0, 4000)],
  ])('rejects %s', async (_description, content) => {
    expect(await listErrors({ 'media/a.jpg': content })).toEqual([
      expect.stringContaining('media/a.jpg: the picture cannot be decoded'),
    ]);
  });

  it('rejects a symbolic link', async () => {
    const directory = await createDirectory();
    await symlink(await createDirectory(POSTER), path.join(directory, 'media'));

    expect(await listDirectoryErrors(directory)).toEqual([
      expect.stringContaining('media: a symbolic link'),
    ]);
  });
});

describe('GET /media', () => {
  it('lets clients cache a file without revalidation', async () => {
    await importFiles(POSTER);

    expect((await requestMedia('thumbnail')).headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('serves a range of a trailer', async () => {
    await importFiles({ 'media/a.mp4': '0123456789' });

    const { statusCode, body } = await requestMedia('video', {
      range: 'bytes=2-5',
    });

    expect({ statusCode, body }).toEqual({ statusCode: 206, body: '2345' });
  });

  it('answers 416 for a range past the end', async () => {
    await importFiles({ 'media/a.mp4': '0123456789' });

    expect(
      (await requestMedia('video', { range: 'bytes=50-' })).statusCode,
    ).toBe(416);
  });

  it('is exempt from the rate limit', async () => {
    await importFiles(POSTER);
    for (let index = 0; index < RATE_LIMIT; index += 1) {
      await requestMedia('thumbnail');
    }

    expect((await requestMedia('thumbnail')).statusCode).toBe(200);
  });

  it.each([
    ['large/missing.webp', 404],
    ['large/..%2F..%2Fa.webp', 400],
    ['large/a%00.webp', 400],
  ])('answers %s with %d', async (mediaPath, expected) => {
    expect((await server.api.inject(`/media/${mediaPath}`)).statusCode).toBe(
      expected,
    );
  });
});
