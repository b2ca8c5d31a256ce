import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createPicture, setUpImporter } from './support';

const { server, importFiles, listErrors, selectRows } = await setUpImporter();

async function getStoredPicture() {
  const [{ file_name }] = await selectRows('select file_name from media_files');
  const { rawPayload } = await server.api.inject(`/media/large/${file_name}`);
  return sharp(rawPayload).metadata();
}

function createSvg(content: string, size = 100) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${content}</svg>`;
}

it('resizes and turns a large progressive JPEG', async () => {
  const picture = createPicture('red', 4500, 3000)
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true });

  await importFiles({ 'media/a.jpg': await picture.toBuffer() });

  expect(await getStoredPicture()).toMatchObject({ width: 780, height: 1170 });
});

it.each(['avif', 'gif', 'tiff', 'webp'] as const)('reads %s', async format => {
  await importFiles({
    [`media/a.${format}`]: await createPicture('red', 100, 150)
      .toFormat(format)
      .toBuffer(),
  });

  expect(await getStoredPicture()).toMatchObject({ width: 100, height: 150 });
});

it('draws an SVG without the file beside it that it refers to', async () => {
  await importFiles({
    'media/a.svg': createSvg(
      '<rect width="100" height="100" fill="#00f"/><image href="b.jpg" width="100" height="100"/>',
    ),
    'media/b.jpg': await createPicture('red', 100, 100).toBuffer(),
  });

  expect(
    await selectRows(
      "select dominant_color from media_files where path = 'a.svg'",
    ),
  ).toEqual([{ dominant_color: '#0000ff' }]);
});

it('imports pictures that exceed the memory limit only together', async () => {
  const picture = await createPicture('red', 4000, 4000)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const files = Object.fromEntries(
    [...'abcde'].map(name => [`media/${name}.jpg`, picture]),
  );

  await importFiles(files);

  expect(
    await selectRows(
      'select from media_files where dominant_color is not null',
    ),
  ).toHaveLength(5);
});

it('refuses only the picture that needs too much memory', async () => {
  const picture = createPicture('red', 9000, 9000).jpeg({
    progressive: true,
    chromaSubsampling: '4:4:4',
  });

  expect(
    await listErrors({
      'media/a.jpg': await picture.toBuffer(),
      'media/b.jpg': await createPicture('blue').toBuffer(),
    }),
  ).toEqual([
    expect.stringContaining('needs more memory than an import may use'),
  ]);
});

it('refuses a picture of over 100 megapixels', async () => {
  expect(await listErrors({ 'media/a.svg': createSvg('', 10_001) })).toEqual([
    expect.stringContaining('exceeds pixel limit'),
  ]);
});
