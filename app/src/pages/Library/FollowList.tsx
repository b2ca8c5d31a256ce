import type { DateLocale, Follow } from '@forereel/core';
import { EmptyState } from '@/components/EmptyState';
import { FollowRow } from '@/components/FollowRow';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/SectionTitle';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectIsPro, selectLibrary } from '@/store/selectors';
import { formatShortRelease } from '@/text/films';
import { formatRoles } from '@/text/people';
import { FreeLimitMeter } from './FreeLimitMeter';

const SECTIONS = [
  { type: 'person', title: 'People' },
  { type: 'studio', title: 'Studios' },
  { type: 'film', title: 'Films' },
] as const;

function formatCaption(
  { target_type, film, roles }: Follow,
  locale: DateLocale,
) {
  if (film) return formatShortRelease(film, locale);
  if (target_type === 'studio') return 'Every film';
  return roles ? `Only as ${formatRoles(roles).toLowerCase()}` : 'Every role';
}

export function FollowList() {
  const locale = useDateLocale();
  const openSearch = useOpenSearch();
  const isPro = useStoreSelector(selectIsPro);
  const follows = useStoreSelector(state => selectLibrary(state).follows);

  return (
    <List>
      {!isPro && <FreeLimitMeter />}
      {follows.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="Not following anyone yet"
          message="The people, studios and films you follow are listed here."
          action={{ label: 'Find people to follow', onPress: openSearch }}
        />
      )}
      {SECTIONS.map(({ type, title }) => {
        const rows = follows
          .filter(follow => follow.target_type === type)
          .map(follow => (
            <FollowRow
              key={follow.target_id}
              target={follow}
              caption={formatCaption(follow, locale)}
            />
          ));
        return (
          rows.length > 0 && [<SectionTitle key={type} title={title} />, rows]
        );
      })}
    </List>
  );
}
