import {
  type DateLocale,
  type Filmography,
  type FilmographyItem,
} from '@forereel/core';
import uniqBy from 'lodash/uniqBy';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { renderPosterRows } from '@/components/PosterGrid';
import { SectionTitle } from '@/components/SectionTitle';
import { formatShortRelease } from '@/text/films';
import { formatJobs } from '@/text/people';

/** Returns the upcoming and past films of the loaded `pages` as List rows. */
export function renderFilmography(pages: Filmography[], locale: DateLocale) {
  const upcomingFilms = pages[0]?.upcoming ?? [];
  const pastFilms = uniqBy(
    pages.flatMap(page => page.past),
    'id',
  );
  const formatCaption = (film: FilmographyItem) =>
    `${formatShortRelease(film, locale)}\n${formatJobs(film.credits)}`.trim();
  return [
    <SectionTitle key="upcoming" title="Upcoming" />,
    upcomingFilms.length === 0 && (
      <Card key="empty">
        <DetailRow
          icon="hourglass-outline"
          label="Nothing announced yet"
          note="Followers hear as soon as a film gets a date."
        />
      </Card>
    ),
    renderPosterRows(upcomingFilms, { formatCaption }),
    pastFilms.length > 0 && <SectionTitle key="past" title="Past" />,
    renderPosterRows(pastFilms, { formatCaption }),
  ];
}
