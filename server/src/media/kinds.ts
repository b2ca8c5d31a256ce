import path from 'node:path';

export const MEDIA_EXTENSIONS = {
  picture: [
    '.jpg',
    '.jpeg',
    '.png',
    '.webp',
    '.avif',
    '.gif',
    '.tif',
    '.tiff',
    '.svg',
  ],
  video: ['.mp4', '.m4v', '.mov', '.webm'],
};

export type MediaKind = keyof typeof MEDIA_EXTENSIONS;

export function getMediaKind(filePath: string): MediaKind | undefined {
  const extension = path.extname(filePath).toLowerCase();
  if (MEDIA_EXTENSIONS.picture.includes(extension)) return 'picture';
  if (MEDIA_EXTENSIONS.video.includes(extension)) return 'video';
  return undefined;
}
