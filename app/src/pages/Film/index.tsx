import { filmSummarySchema } from '@forereel/core';
import { actionBarButtonStyle } from '@/components/ActionBar';
import { DetailPage } from '@/components/DetailPage';
import { ExpandableText } from '@/components/ExpandableText';
import { FilmFlagButton } from '@/components/FilmFlagButton';
import { PageHeader } from '@/components/PageHeader';
import { QueryFallback } from '@/components/QueryFallback';
import type { PageProps } from '@/constants/routes';
import { api } from '@/store/api';
import { createFilmFollow } from '@/store/writes';
import { renderKeyCredits, renderStudioRows } from './credits';
import { DateHistory } from './DateHistory';
import { FilmBackdrop } from './FilmBackdrop';
import { FilmHero, FilmSkeleton } from './FilmHero';
import { FollowedPeople } from './FollowedPeople';
import { PastDates } from './PastDates';
import { ReleaseCard } from './ReleaseCard';
import { Trailer } from './Trailer';
import { UpcomingReminders } from './UpcomingReminders';
import { WhereToWatch } from './WhereToWatch';

export function FilmPage({ route }: PageProps<'Film'>) {
  const query = api.useGetFilmQuery(route.params.id);
  const film = query.currentData;
  if (!film) {
    return (
      <>
        <PageHeader />
        <QueryFallback query={query} skeleton={<FilmSkeleton />} />
      </>
    );
  }

  // Strips the page down to the fields that a queued write stores.
  const summary = filmSummarySchema.parse(film);
  const target = createFilmFollow(summary);
  return (
    <>
      <FilmBackdrop film={film} />
      <DetailPage
        target={target}
        fetchedAt={film.fetched_at}
        actions={
          <>
            <FilmFlagButton
              film={summary}
              flag="saved"
              style={actionBarButtonStyle}
            />
            <FilmFlagButton
              film={summary}
              flag="hidden"
              style={actionBarButtonStyle}
            />
          </>
        }
      >
        <FilmHero film={film} />
        <ReleaseCard film={film} />
        {film.synopsis !== null && <ExpandableText text={film.synopsis} />}
        {film.trailer_url !== null && (
          <Trailer film={film} url={film.trailer_url} />
        )}
        <FollowedPeople film={film} />
        {film.status !== 'cancelled' && <WhereToWatch film={film} />}
        <UpcomingReminders film={film} />
        <PastDates film={film} />
        {renderKeyCredits(film, 'cast')}
        {renderKeyCredits(film, 'crew')}
        {renderStudioRows(film.studios)}
        <DateHistory film={film} />
      </DetailPage>
    </>
  );
}
