import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { renderPosterRows } from '@/components/PosterGrid';
import type { FilmFlag } from '@/hooks/useFilmFlag';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectLibrary, selectSettings } from '@/store/selectors';
import { formatDigitalRelease, formatShortRelease } from '@/text/films';
import { filterByName } from '@/text/filtering';
import { type ListOptions, sortLibraryFilms } from './listOptions';
import { NoMatches } from './NoMatches';
import { SavedToolbar } from './SavedToolbar';

/** With no service picked, all count. */
const selectStreamingFilmIds = createSelector(
  [selectLibrary, selectSettings],
  ({ saved_offers }, settings) => {
    const services = settings?.services ?? [];
    const offers = saved_offers.filter(
      offer => services.length === 0 || services.includes(offer.service_name),
    );
    return new Set(offers.map(offer => offer.film_id));
  },
);

function EmptyFilms({ flag }: { flag: FilmFlag }) {
  const navigation = useNavigation();
  return flag === 'saved' ? (
    <EmptyState
      icon="bookmark-outline"
      title="Nothing saved yet"
      message="Tap the bookmark on a film you plan to see, or bring your list from Letterboxd or IMDb."
      action={{
        label: 'Import your watchlist',
        onPress: () => navigation.navigate('ListImport'),
      }}
    />
  ) : (
    <EmptyState
      icon="eye-off-outline"
      title="Nothing hidden"
      message="Hide a film to keep it out of your feed and alerts without unfollowing anyone."
      action={{
        label: 'Go to your feed',
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
      }}
    />
  );
}

export function FlaggedFilms({
  flag,
  sort,
  query,
}: ListOptions & { flag: FilmFlag }) {
  const locale = useDateLocale();
  const allFilms = useStoreSelector(state => selectLibrary(state)[flag]);
  const streamingIds = useStoreSelector(selectStreamingFilmIds);
  const [isStreamingOnly, setIsStreamingOnly] = useState(false);
  const sortedFilms = sortLibraryFilms(allFilms, sort, locale.today);
  const namedFilms = filterByName(sortedFilms, query, film => film.title);
  const films = namedFilms.filter(
    film => !isStreamingOnly || streamingIds.has(film.id),
  );
  const formatRelease =
    sort === 'digital' ? formatDigitalRelease : formatShortRelease;

  if (namedFilms.length === 0) {
    return (
      <List>
        {allFilms.length === 0 ? (
          <EmptyFilms flag={flag} />
        ) : (
          <NoMatches query={query} />
        )}
      </List>
    );
  }
  return (
    <List>
      {flag === 'saved' && (
        <SavedToolbar
          filmCount={films.length}
          isStreamingOnly={isStreamingOnly}
          onToggleStreaming={() => setIsStreamingOnly(!isStreamingOnly)}
        />
      )}
      {films.length === 0 && (
        <EmptyState
          icon="tv-outline"
          title="None of these is on your services"
          action={{
            label: 'Show all',
            onPress: () => setIsStreamingOnly(false),
          }}
        />
      )}
      {renderPosterRows(films, {
        flag,
        formatCaption: film => formatRelease(film, locale),
      })}
    </List>
  );
}
