import { joinLabels, type WatchlistCandidate } from '@forereel/core';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { OptionRow } from '@/components/OptionRow';
import { Text } from '@/components/Text';
import { formatRuntime } from '@/text/films';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  name: string;
  candidates: WatchlistCandidate[];
  filmId: string | undefined;
  onChange(filmId: string | undefined): void;
}

function formatCandidate(film: WatchlistCandidate, rowName: string) {
  return joinLabels(
    !rowName.startsWith(film.title) && film.title,
    film.year ?? 'No year yet',
    film.directors.join(', '),
    film.runtime_min &&
      formatRuntime(film.runtime_min).replaceAll(' ', NO_BREAK_SPACE),
  );
}

/** Asks which film a row of the file means. */
export function FilmChoice({ name, candidates, filmId, onChange }: Props) {
  return (
    <Card role="radiogroup" aria-label={name} style={tw`mb-3 pb-1`}>
      <Text variant="rowTitle" style={tw`px-4 pt-3`}>
        {name}
      </Text>
      {candidates.map(film => (
        <OptionRow
          key={film.id}
          role="radio"
          label={formatCandidate(film, name)}
          isChecked={film.id === filmId}
          onPress={() => onChange(film.id)}
        />
      ))}
      <OptionRow
        role="radio"
        label="Leave it out"
        isChecked={filmId === undefined}
        onPress={() => onChange(undefined)}
      />
    </Card>
  );
}
