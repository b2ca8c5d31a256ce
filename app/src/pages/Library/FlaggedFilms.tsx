import { sortFilms } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { renderPosterRows } from '@/components/PosterGrid';
import type { FilmFlag } from '@/hooks/useFilmFlag';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectFilmSort, selectLibrary } from '@/store/selectors';
import { formatDigitalRelease, formatShortRelease } from '@/text/films';

const EMPTY_STATES = {
  saved: {
    icon: 'bookmark-outline',
    title: 'Nothing saved yet',
    message: 'Tap the bookmark on a film you plan to see.',
  },
  hidden: {
    icon: 'eye-off-outline',
    title: 'Nothing hidden',
    message:
      'Hide a film to keep it out of your feed and alerts without unfollowing anyone.',
  },
} as const;

export function FlaggedFilms({ flag }: { flag: FilmFlag }) {
  const navigation = useNavigation();
  const locale = useDateLocale();
  const sort = useStoreSelector(selectFilmSort);
  const films = useStoreSelector(state => selectLibrary(state)[flag]);
  const formatRelease =
    sort === 'digital' ? formatDigitalRelease : formatShortRelease;

  return (
    <List>
      {films.length === 0 && (
        <EmptyState
          {...EMPTY_STATES[flag]}
          action={{
            label: 'Go to your feed',
            onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
          }}
        />
      )}
      {renderPosterRows(sortFilms(films, sort), {
        flag,
        formatCaption: film => formatRelease(film, locale),
      })}
    </List>
  );
}
