import { type FilmographyItem, joinLabels } from '@forereel/core';
import uniqBy from 'lodash/uniqBy';
import { ActionBar } from '@/components/ActionBar';
import { Backdrop } from '@/components/Backdrop';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { List } from '@/components/List';
import { PageHeader } from '@/components/PageHeader';
import { getFallbackGradient } from '@/components/Picture';
import { PosterGridSkeleton, renderPosterRows } from '@/components/PosterGrid';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionTitle } from '@/components/SectionTitle';
import { ShareButton } from '@/components/ShareButton';
import { StatusBanner } from '@/components/StatusBanner';
import type { PageProps } from '@/constants/routes';
import { useDateLocale } from '@/hooks/useStore';
import { api } from '@/store/api';
import { createFollow } from '@/store/writes';
import { formatShortRelease } from '@/text/films';
import { formatRoles } from '@/text/people';
import { ProfileHero, ProfileSkeleton } from './ProfileHero';
import { RolesButton } from './RolesButton';

/** The page of a person or a studio. */
export function ProfilePage({ route }: PageProps<'Person' | 'Studio'>) {
  const type = route.name === 'Person' ? 'person' : 'studio';
  const locale = useDateLocale();
  const query = api.useGetProfileInfiniteQuery({ type, id: route.params.id });
  const pages = query.currentData?.pages ?? [];
  const [profile] = pages;
  if (!profile) {
    return (
      <>
        <PageHeader />
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      </>
    );
  }

  const target = createFollow(
    type,
    profile.id,
    profile.name,
    'photo_url' in profile ? profile.photo_url : profile.logo_url,
  );
  const pastFilms = uniqBy(
    pages.flatMap(page => page.past),
    'id',
  );
  const formatCaption = (film: FilmographyItem) =>
    joinLabels(formatShortRelease(film, locale), formatRoles(film.roles));
  return (
    <>
      <Backdrop color={getFallbackGradient(profile.name)[0]} />
      <PageHeader>
        <ShareButton target={target} />
      </PageHeader>
      <StatusBanner fetchedAt={profile.fetched_at} />
      <List onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}>
        <ProfileHero profile={profile} target={target} />
        <SectionTitle title="Upcoming" />
        {profile.upcoming.length === 0 && (
          <Card>
            <DetailRow
              icon="hourglass-outline"
              label="Nothing announced yet"
              note="Followers hear as soon as a film gets a date."
            />
          </Card>
        )}
        {renderPosterRows(profile.upcoming, { formatCaption })}
        {pastFilms.length > 0 && <SectionTitle title="Past" />}
        {renderPosterRows(pastFilms, { formatCaption })}
        {query.isFetchingNextPage && <PosterGridSkeleton rowCount={1} />}
      </List>
      <ActionBar target={target}>
        {type === 'person' && <RolesButton target={target} />}
      </ActionBar>
    </>
  );
}
