/** Paths are relative to the catalogue's `media/` directory. */
export const TRAILER_PATH = 'trailers/teaser.mp4';
export const getPosterPath = (filmId: string) => `posters/${filmId}.jpg`;
export const getPortraitPath = (personId: string) => `people/${personId}.jpg`;
export const getLogoPath = (companyId: string) => `logos/${companyId}.png`;
