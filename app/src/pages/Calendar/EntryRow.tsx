import {
  type CalendarEntry,
  formatCalendarEntry,
  formatDate,
  isExactDay,
  parseDay,
} from '@forereel/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Poster } from '@/components/Poster';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { EVENT_STYLES } from '@/constants/events';
import { maxFontScale, palette, radius, space } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useDateLocale } from '@/hooks/useStore';
import { formatLocalTime } from '@/text/films';

const DAY_COLUMN_WIDTH = 40;

function DayLabel({ date }: { date: string }) {
  if (!isExactDay(date)) {
    return (
      <Text variant="tag" color="muted" maxFontSizeMultiplier={1.3}>
        TBA
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {parseDay(date).format('ddd')}
      </Text>
      <Text variant="pageTitle" maxFontSizeMultiplier={1.2}>
        {parseDay(date).date()}
      </Text>
    </>
  );
}

export const EntryRow = memo(function EntryRow({
  entry,
  isFirstOfDay,
}: {
  entry: CalendarEntry;
  isFirstOfDay: boolean;
}) {
  const locale = useDateLocale();
  const openTarget = useOpenTarget();
  const label = formatCalendarEntry(entry, locale.country);
  const reminder =
    entry.next_reminder &&
    `Reminder ${formatLocalTime(entry.next_reminder, locale)}`;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.day}>
        {isFirstOfDay && <DayLabel date={entry.date} />}
      </View>
      <Touchable
        accessibilityHint={formatDate(entry.date, locale)}
        onPress={() => openTarget('film', entry.film_id)}
        style={styles.card}
      >
        <Poster
          title={entry.title}
          url={entry.poster_thumbnail_url}
          style={styles.poster}
        />
        <View style={tw`flex-1 gap-0.5 pl-3`}>
          <Text
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale.heading}
          >
            {entry.title}
          </Text>
          <IconLabel {...EVENT_STYLES[entry.type]} label={label} />
          {reminder !== null && (
            <IconLabel
              icon="notifications-outline"
              color="muted"
              variant="caption"
              label={reminder}
            />
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
    </View>
  );
});

export function EntryRowSkeleton() {
  return (
    <View style={tw`pt-4`}>
      <Skeleton count={6}>
        <View style={tw`flex-row items-center gap-2`}>
          <SkeletonBlock width={DAY_COLUMN_WIDTH} height={44} />
          <SkeletonBlock flex={1} height={82} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: 10,
  },
  day: { alignItems: 'center', width: DAY_COLUMN_WIDTH },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  poster: { width: 44 },
});
