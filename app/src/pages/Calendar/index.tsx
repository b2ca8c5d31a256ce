import type { CalendarEntryType } from '@forereel/core';
import { useState } from 'react';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { CalendarSubscriptionSheet } from '@/components/CalendarSubscriptionSheet';
import { FilterChips } from '@/components/FilterChips';
import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryFallback';
import { StatusBanner } from '@/components/StatusBanner';
import { TabHeader } from '@/components/TabHeader';
import { useStoreSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { selectCalendarEntries } from '@/store/selectors';
import { EmptyCalendar } from './EmptyCalendar';
import { EntryRow, EntryRowSkeleton } from './EntryRow';
import { MonthHeading } from './MonthHeading';

const TYPE_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'theatrical', label: 'Cinemas' },
  { value: 'tickets', label: 'Tickets' },
  { value: 'rerelease', label: 'Re-releases' },
  { value: 'digital', label: 'Digital' },
] as const;

/** Returns YYYY-MM, or YYYY for a date that has no month. */
function getMonth(date: string) {
  return date.slice(0, 'YYYY-MM'.length);
}

export function CalendarPage() {
  const query = api.useGetCalendarQuery();
  const [type, setType] = useState<CalendarEntryType>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = useStoreSelector(selectCalendarEntries).filter(
    entry => !type || entry.type === type,
  );

  return (
    <>
      <TabHeader title="Calendar" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <FilterChips options={TYPE_OPTIONS} value={type} onChange={setType} />
      <List key={type} stickyComponent={MonthHeading}>
        {!query.data && (
          <QueryFallback query={query} skeleton={<EntryRowSkeleton />} />
        )}
        {query.data && entries.length === 0 && <EmptyCalendar type={type} />}
        {entries.flatMap((entry, index) => {
          const month = getMonth(entry.date);
          const previousDate = entries[index - 1]?.date ?? '';
          return [
            month !== getMonth(previousDate) && (
              <MonthHeading key={month} month={month} />
            ),
            <EntryRow
              key={entry.id}
              entry={entry}
              isFirstOfDay={entry.date !== previousDate}
            />,
          ];
        })}
        {entries.length > 0 && (
          <Button
            label="Add to your calendar"
            icon="calendar-outline"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
            style={tw`mx-4 mt-3`}
          />
        )}
      </List>
      {isSheetOpen && (
        <CalendarSubscriptionSheet onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
