import type { Role } from '@forereel/core';
import { useState } from 'react';
import { Backdrop } from '@/components/Backdrop';
import { DetailPage } from '@/components/DetailPage';
import { ExpandableText } from '@/components/ExpandableText';
import { PageHeader } from '@/components/PageHeader';
import { getFallbackGradient } from '@/components/Picture';
import { PosterGridSkeleton } from '@/components/PosterGrid';
import { QueryFallback } from '@/components/QueryFallback';
import type { PageProps } from '@/constants/routes';
import { useDateLocale } from '@/hooks/useStore';
import { api } from '@/store/api';
import { createFollow } from '@/store/writes';
import { renderFilmography } from './filmography';
import {
  FilmographySkeleton,
  ProfileHero,
  ProfileSkeleton,
} from './ProfileHero';
import { RoleFilter } from './RoleFilter';

/** The page of a person or a studio. */
export function ProfilePage({ route }: PageProps<'Person' | 'Studio'>) {
  const type = route.name === 'Person' ? 'person' : 'studio';
  const locale = useDateLocale();
  const [role, setRole] = useState<Role>();
  const query = api.useGetProfileInfiniteQuery({
    type,
    id: route.params.id,
    role,
  });
  // `data` keeps the previous role's response, and so the page, while the next one loads.
  const profile = query.data?.pages[0];
  if (!profile) {
    return (
      <>
        <PageHeader />
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      </>
    );
  }

  const isPerson = 'biography' in profile;
  const target = createFollow(
    type,
    profile.id,
    profile.name,
    isPerson ? profile.photo_url : profile.logo_url,
  );
  return (
    <>
      <Backdrop color={getFallbackGradient(profile.name)[0]} />
      <DetailPage
        target={target}
        fetchedAt={profile.fetched_at}
        pagination={
          query.currentData && {
            query,
            skeleton: <PosterGridSkeleton rowCount={1} />,
          }
        }
      >
        <ProfileHero profile={profile} target={target} />
        {isPerson && profile.biography !== null && (
          <ExpandableText text={profile.biography} />
        )}
        {isPerson && (
          <RoleFilter roles={profile.roles} value={role} onChange={setRole} />
        )}
        {query.currentData ? (
          renderFilmography(query.currentData.pages, locale)
        ) : (
          <QueryFallback query={query} skeleton={<FilmographySkeleton />} />
        )}
      </DetailPage>
    </>
  );
}
