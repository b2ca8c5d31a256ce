import { filmSummarySchema } from '@forereel/core';
import tw from 'twrnc';
import { ActionBar, actionBarButtonStyle } from '@/components/ActionBar';
import { FilmFlagButton } from '@/components/FilmFlagButton';
import { List } from '@/components/List';
import { PageHeader } from '@/components/PageHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { ShareButton } from '@/components/ShareButton';
import { StatusBanner } from '@/components/StatusBanner';
import { Text } from '@/components/Text';
import type { PageProps } from '@/constants/routes';
import { api } from '@/store/api';
import { createFilmFollow } from '@/store/writes';
import { renderCreditRows, renderStudioRows } from './credits';
import { DateHistory } from './DateHistory';
import { FilmBackdrop } from './FilmBackdrop';
import { FilmHero, FilmSkeleton } from './FilmHero';
import { FollowedPeople } from './FollowedPeople';
import { ReleaseCard } from './ReleaseCard';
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
      <PageHeader>
        <ShareButton target={target} />
      </PageHeader>
      <StatusBanner fetchedAt={film.fetched_at} />
      <List>
        <FilmHero film={film} />
        <ReleaseCard film={film} />
        {film.synopsis !== null && (
          <Text color="secondary" style={tw`px-4 pt-3`}>
            {film.synopsis}
          </Text>
        )}
        <FollowedPeople film={film} />
        <WhereToWatch film={film} />
        <UpcomingReminders film={film} />
        {renderCreditRows('Cast', film.cast)}
        {renderCreditRows('Crew', film.crew)}
        {renderStudioRows(film.studios)}
        <DateHistory film={film} />
      </List>
      <ActionBar target={target}>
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
      </ActionBar>
    </>
  );
}
