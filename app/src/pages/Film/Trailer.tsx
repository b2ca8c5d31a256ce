import type { FilmSummary } from '@forereel/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radius, space } from '@/constants/theme';
import { useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { selectIsOffline } from '@/store/slices/device';

/** The middle of the poster as a still, with a button that plays `url` in a sheet. */
export function Trailer({ film, url }: { film: FilmSummary; url: string }) {
  const { TrailerPlayer } = useServices();
  const isOffline = useStoreSelector(selectIsOffline);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <Picture
          url={film.poster_url}
          thumbnailUrl={film.poster_thumbnail_url}
          name={film.title}
          fallback={null}
          style={styles.still}
        >
          <View style={styles.play}>
            <Icon name="play" size={26} />
          </View>
          <Text variant="tag" style={styles.label}>
            Trailer
          </Text>
        </Picture>
      </Touchable>
      {isOpen && (
        <Sheet title={film.title} onDismiss={() => setIsOpen(false)}>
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
  button: { marginHorizontal: space.lg, marginTop: space.lg },
  still: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 2.2,
    borderRadius: radius.card,
  },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    // Centres the triangle by its weight rather than its box.
    paddingLeft: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
  label: {
    position: 'absolute',
    bottom: space.sm,
    left: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    backgroundColor: palette.scrim,
  },
  player: { aspectRatio: 16 / 9 },
});
