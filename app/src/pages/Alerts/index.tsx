import {
  addDays,
  type DateLocale,
  formatDate,
  type MarkAlertsRead,
} from '@forereel/core';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { View } from 'react-native';
import tw from 'twrnc';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { PageHeader } from '@/components/PageHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionTitle } from '@/components/SectionTitle';
import { StatusBanner } from '@/components/StatusBanner';
import { TextButton } from '@/components/TextButton';
import { useAlerts } from '@/hooks/useAlerts';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useDateLocale, useStoreDispatch } from '@/hooks/useStore';
import { submitWrite } from '@/store/submitWrite';
import { AlertRow, AlertRowSkeleton } from './AlertRow';

function formatDayTitle(date: string, locale: DateLocale) {
  if (date === locale.today) return 'Today';
  return date === addDays(locale.today, -1)
    ? 'Yesterday'
    : formatDate(date, locale);
}

export function AlertsPage() {
  const dispatch = useStoreDispatch();
  const locale = useDateLocale();
  const openSearch = useOpenSearch();
  const query = useAlerts();
  const pages = query.data?.pages ?? [];
  const alerts = uniqBy(
    pages.flatMap(page => page.items),
    'id',
  );
  const [newestAlert] = alerts;

  function markRead(selection: MarkAlertsRead) {
    dispatch(submitWrite({ type: 'read', selection }));
  }

  return (
    <>
      <PageHeader title="Alerts">
        {newestAlert && pages[0]?.unread_count !== 0 && (
          <View style={tw`pr-3`}>
            <TextButton
              label="Mark all read"
              color="secondary"
              onPress={() => markRead({ until: newestAlert.fire_at })}
            />
          </View>
        )}
      </PageHeader>
      <StatusBanner fetchedAt={pages[0]?.fetched_at} />
      <List pagination={{ query, skeleton: <AlertRowSkeleton count={2} /> }}>
        {!query.data && (
          <QueryFallback
            query={query}
            skeleton={<AlertRowSkeleton count={5} />}
          />
        )}
        {query.data && alerts.length === 0 && (
          <EmptyState
            icon="notifications-outline"
            title="No alerts yet"
            message="New dates, ticket sales and openings from your follows arrive here."
            action={{ label: 'Find people to follow', onPress: openSearch }}
          />
        )}
        {Object.entries(groupBy(alerts, 'date')).map(([date, dayAlerts]) => [
          <SectionTitle key={date} title={formatDayTitle(date, locale)} />,
          dayAlerts.map(alert => (
            <AlertRow
              key={alert.id}
              alert={alert}
              onRead={() => markRead({ id: alert.id })}
            />
          )),
        ])}
      </List>
    </>
  );
}
