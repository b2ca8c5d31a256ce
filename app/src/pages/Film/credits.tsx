import type { Credit, FilmDetail } from '@forereel/core';
import uniqBy from 'lodash/uniqBy';
import { FollowRow } from '@/components/FollowRow';
import { SectionTitle } from '@/components/SectionTitle';
import { createFollow } from '@/store/writes';
import { formatRoles } from '@/text/people';

/** Merges the credits of a person with several roles into one entry. */
export function groupCreditsByPerson(credits: Credit[]) {
  return uniqBy(credits, 'person_id').map(credit => ({
    ...credit,
    roles: credits
      .filter(other => other.person_id === credit.person_id)
      .map(other => other.role),
  }));
}

export function renderCreditRows(title: string, credits: Credit[]) {
  if (credits.length === 0) return null;
  return [
    <SectionTitle key="title" title={title} />,
    groupCreditsByPerson(credits).map(
      ({ person_id, name, photo_url, character, roles }) => (
        <FollowRow
          key={person_id}
          target={createFollow('person', person_id, name, photo_url)}
          caption={character ?? formatRoles(roles)}
        />
      ),
    ),
  ];
}

export function renderStudioRows(studios: FilmDetail['studios']) {
  if (studios.length === 0) return null;
  return [
    <SectionTitle
      key="title"
      title={studios.length > 1 ? 'Studios' : 'Studio'}
    />,
    studios.map(({ id, name, logo_url }) => (
      <FollowRow
        key={id}
        target={createFollow('studio', id, name, logo_url)}
        caption=""
      />
    )),
  ];
}
