import {
  formatCount,
  joinLabels,
  type WatchlistPreview,
  type WatchlistResult,
  type WatchlistRow,
} from '@forereel/core';
import { useState } from 'react';
import tw from 'twrnc';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useStoreDispatch } from '@/hooks/useStore';
import { noticeShown } from '@/store/slices/overlays';
import { watchlistApi } from '@/store/watchlistApi';
import { FilmChoice } from './FilmChoice';
import { StepHeading } from './StepHeading';

interface Props {
  preview: WatchlistPreview;
  onSave(result: WatchlistResult): void;
  onRestart(): void;
}

function formatRow({ title, year }: WatchlistRow) {
  return year ? `${title} (${year})` : title;
}

function renderRowNames(title: string, rows: WatchlistRow[]) {
  if (rows.length === 0) return null;
  return [
    <SectionTitle key={title} title={title} />,
    rows.map((row, index) => (
      <Text key={index} color="secondary" style={tw`px-4 py-1.5`}>
        {formatRow(row)}
      </Text>
    )),
  ];
}

export function PreviewStep({ preview, onSave, onRestart }: Props) {
  const dispatch = useStoreDispatch();
  const [saveWatchlist, { isLoading }] =
    watchlistApi.useSaveWatchlistMutation();
  // The chosen film of each ambiguous row, by its index among those rows.
  const [choices, setChoices] = useState<Record<number, string | undefined>>(
    {},
  );

  const listRows = (status: WatchlistRow['status']) =>
    preview.rows.filter(row => row.status === status);
  const matched = listRows('matched');
  const ambiguous = listRows('ambiguous');
  const unmatched = listRows('unmatched');
  const skipped = listRows('skipped');
  const candidatesById = new Map(
    preview.candidates.map(film => [film.id, film]),
  );
  const matchedIds = new Set(matched.flatMap(row => row.film_ids));
  const chosenIds = Object.values(choices).filter(id => id !== undefined);
  const filmIds = [...new Set([...matchedIds, ...chosenIds])];

  async function saveFilms() {
    const { data, error } = await saveWatchlist({ film_ids: filmIds });
    if (data) onSave(data);
    else {
      dispatch(
        noticeShown({ message: `Could not save the films. ${error.message}` }),
      );
    }
  }

  return (
    <>
      <List>
        <StepHeading
          title={`${formatCount(matchedIds.size, 'film')} found`}
          text={
            joinLabels(
              ambiguous.length > 0 && `${ambiguous.length} to check`,
              unmatched.length > 0 && `${unmatched.length} not found`,
              skipped.length > 0 && `${skipped.length} skipped`,
            ) ||
            (matched.length > 0
              ? 'That is everything in the file.'
              : 'The list in that file is empty.')
          }
        />
        {ambiguous.length > 0 && (
          <SectionTitle title="Which film did you mean?" />
        )}
        {ambiguous.map((row, index) => (
          <FilmChoice
            key={index}
            name={formatRow(row)}
            candidates={row.film_ids.flatMap(
              id => candidatesById.get(id) ?? [],
            )}
            filmId={choices[index]}
            onChange={filmId => setChoices({ ...choices, [index]: filmId })}
          />
        ))}
        {renderRowNames('Not found in Forereel', unmatched)}
        {renderRowNames('Skipped: not films', skipped)}
        {renderRowNames('Found', matched)}
      </List>
      <BottomBar>
        <Button label="Other file" variant="secondary" onPress={onRestart} />
        <Button
          label={`Save ${formatCount(filmIds.length, 'film')}`}
          isLoading={isLoading}
          isDisabled={filmIds.length === 0}
          onPress={saveFilms}
          style={tw`flex-1`}
        />
      </BottomBar>
    </>
  );
}
