import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { selectIsOffline } from '@/store/slices/device';

export function TrailerButton({ title, url }: { title: string; url: string }) {
  const { TrailerPlayer } = useServices();
  const isOffline = useStoreSelector(selectIsOffline);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill icon="play" label="Trailer" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onDismiss={() => setIsOpen(false)}>
          {isOffline ? (
            <EmptyState
              icon="cloud-offline-outline"
              title="The trailer needs a connection"
            />
          ) : (
            <Card style={styles.player}>
              <TrailerPlayer url={url} />
            </Card>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { aspectRatio: 16 / 9 },
});
