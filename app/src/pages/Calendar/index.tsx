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
import { getMonth } from '@/text/films';
import { EmptyCalendar } from './EmptyCalendar';
import { EntryRow, EntryRowSkeleton } from './EntryRow';
import { type CalendarFilter, ENTRY_FILTERS, FILTER_OPTIONS } from './filters';
import { MonthHeading } from './MonthHeading';

export function CalendarPage() {
  const query = api.useGetCalendarQuery();
  const [filter, setFilter] = useState<CalendarFilter>('all');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = useStoreSelector(selectCalendarEntries).filter(
    entry => filter === 'all' || filter === ENTRY_FILTERS[entry.type],
  );

  return (
    <>
      <TabHeader title="Calendar" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <FilterChips
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <List key={filter} stickyComponent={MonthHeading}>
        {!query.data && (
          <QueryFallback query={query} skeleton={<EntryRowSkeleton />} />
        )}
        {query.data && entries.length === 0 && (
          <EmptyCalendar filter={filter} />
        )}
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
