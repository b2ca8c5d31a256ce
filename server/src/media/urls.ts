import type { Config } from '../config';

export type MediaVariant = 'thumbnail' | 'large' | 'video';

/** Returns the URL of a media_files.file_name. */
export function getMediaUrl(
  config: Config,
  variant: MediaVariant,
  fileName: string | null,
) {
  return fileName && `${config.PUBLIC_URL}/media/${variant}/${fileName}`;
}
