import type { FilmSummary, Follow } from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { FollowOptionsButton } from '@/components/FollowOptionsButton';
import { FollowRow } from '@/components/FollowRow';
import { Text } from '@/components/Text';
import { palette, space } from '@/constants/theme';
import { useDateLocale } from '@/hooks/useStore';
import { formatShortRelease } from '@/text/films';
import { formatFollowOptions } from '@/text/follows';

interface Props {
  follow: Follow;
  nextFilm: FilmSummary | undefined;
}

export function FollowCard({ follow, nextFilm }: Props) {
  const locale = useDateLocale();

  function formatNextRelease() {
    if (follow.film) return formatShortRelease(follow.film, locale);
    if (!nextFilm) return 'Nothing coming yet';
    return `Next: ${nextFilm.title} · ${formatShortRelease(nextFilm, locale)}`;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <FollowRow target={follow} caption={formatFollowOptions(follow)} />
      </View>
      <View style={styles.footer}>
        <Text color="secondary" style={styles.nextRelease}>
          {formatNextRelease()}
        </Text>
        <FollowOptionsButton target={follow} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, paddingTop: space.xs },
  // FollowRow is padded for the screen's edge, which leaves a card too little room.
  row: { marginHorizontal: space.md - space.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.fill,
  },
  nextRelease: { flex: 1, paddingVertical: space.sm },
});
