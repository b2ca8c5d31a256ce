import type { Config } from '../config';

export const MEDIA_VARIANTS = ['thumbnail', 'large', 'video'] as const;

export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** Returns the URL of a media_files.file_name. */
export function getMediaUrl(
  config: Config,
  variant: MediaVariant,
  fileName: string | null,
) {
  return fileName && `${config.PUBLIC_URL}/media/${variant}/${fileName}`;
}
