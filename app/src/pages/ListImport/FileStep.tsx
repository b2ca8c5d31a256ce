import {
  MAX_WATCHLIST_BYTES,
  WATCHLIST_SIZE_MESSAGE,
  type WatchlistPreview,
} from '@forereel/core';
import { useState } from 'react';
import tw from 'twrnc';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ErrorText } from '@/components/ErrorText';
import { List } from '@/components/List';
import { Text } from '@/components/Text';
import { useServices } from '@/services/context';
import { watchlistApi } from '@/store/watchlistApi';
import { StepHeading } from './StepHeading';

export function FileStep({
  onPreview,
}: {
  onPreview(preview: WatchlistPreview): void;
}) {
  const { files } = useServices();
  const [previewWatchlist] = watchlistApi.usePreviewWatchlistMutation();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function previewFile(file: ArrayBuffer) {
    const { data, error } = await previewWatchlist(file);
    if (data) onPreview(data);
    else setErrorMessage(error.message);
  }

  async function chooseFile() {
    setErrorMessage(undefined);
    setIsLoading(true);
    try {
      const file = await files.pickFile(MAX_WATCHLIST_BYTES);
      if (file === 'too_large') setErrorMessage(WATCHLIST_SIZE_MESSAGE);
      else if (file) await previewFile(file);
    } catch {
      setErrorMessage(
        'That file could not be opened. Download it to this phone and try again.',
      );
    }
    setIsLoading(false);
  }

  return (
    <>
      <List>
        <StepHeading
          title="Bring your films"
          text="Save the whole list at once, then follow the people behind it."
        />
        <ErrorText style={tw`px-4 pb-4`}>{errorMessage}</ErrorText>
        <Card style={tw`py-1`}>
          <DetailRow
            icon="archive-outline"
            color="accentText"
            label="Letterboxd"
            note="On the website, open Settings, then Data, then Export your data. Choose the ZIP, or any one CSV from it."
          />
          <DetailRow
            icon="document-text-outline"
            color="gold"
            label="IMDb"
            note="On the website, open your Watchlist and choose Export. Choose the CSV."
          />
          <DetailRow
            icon="grid-outline"
            color="digital"
            label="Your own list"
            note="A Forereel export, or any CSV with Title and Year columns."
          />
        </Card>
        <Text variant="caption" color="muted" style={tw`p-4`}>
          You see a preview before anything is saved. The file itself is never
          stored.
        </Text>
      </List>
      <BottomBar>
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          isLoading={isLoading}
          onPress={chooseFile}
          style={tw`flex-1`}
        />
      </BottomBar>
    </>
  );
}
