import { type Alert, joinLabels } from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Pill } from '@/components/Pill';
import { Poster } from '@/components/Poster';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ALERT_STYLES } from '@/constants/alerts';
import { layout, palette, radius, space } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const POSTER_WIDTH = 52;
const PADDING = 10;

const STATE_LABELS: Record<Alert['state'], string | null> = {
  current: null,
  replaced: 'Replaced by a later alert',
  outdated: 'Out of date',
};

export function AlertRow({ alert, onRead }: { alert: Alert; onRead(): void }) {
  const openTarget = useOpenTarget();
  const openUrl = useOpenUrl();
  const { headline, detail, ticket_url, is_read } = alert;
  const isCurrent = alert.state === 'current';
  const label = STATE_LABELS[alert.state] ?? alert.label;

  function openFilm() {
    if (!is_read) onRead();
    openTarget('film', alert.film_id);
  }

  function openTickets(url: string) {
    if (!is_read) onRead();
    openUrl(url);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinLabels(!is_read && 'Unread', label, headline, detail)}
        onPress={openFilm}
        style={styles.content}
      >
        <Poster
          title={alert.film_title}
          url={alert.poster_thumbnail_url}
          style={[styles.poster, !isCurrent && styles.faded]}
        />
        <View
          style={[
            tw`flex-1 gap-0.5`,
            ticket_url !== null && styles.textAboveButton,
          ]}
        >
          {isCurrent ? (
            <IconLabel {...ALERT_STYLES[alert.kind]} label={label} />
          ) : (
            <IconLabel icon="time-outline" color="muted" label={label} />
          )}
          <Text variant="label" style={!isCurrent && styles.struckOut}>
            {headline}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        {!is_read && <View style={styles.unreadDot} />}
      </Touchable>
      {/* A sibling of the row's button, because screen readers skip nested buttons. */}
      {ticket_url !== null && (
        <Pill
          role="link"
          label="Get tickets"
          isAccented
          onPress={() => openTickets(ticket_url)}
          style={styles.ticketButton}
        />
      )}
    </Card>
  );
}

export function AlertRowSkeleton({ count }: { count: number }) {
  return (
    <Skeleton count={count}>
      <SkeletonBlock
        height={POSTER_WIDTH / layout.posterAspectRatio + 2 * PADDING}
      />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: PADDING },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: PADDING,
  },
  poster: { width: POSTER_WIDTH },
  faded: { opacity: 0.5 },
  struckOut: { color: palette.muted, textDecorationLine: 'line-through' },
  textAboveButton: { paddingBottom: layout.touchTarget },
  ticketButton: {
    position: 'absolute',
    bottom: space.xs,
    left: PADDING + POSTER_WIDTH + space.md,
  },
  unreadDot: {
    position: 'absolute',
    top: 14,
    right: space.md,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: palette.accentText,
  },
});
