import { type Account, getCountryName, type Settings } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CalendarSubscriptionSheet } from '@/components/CalendarSubscriptionSheet';
import { EVENT_STYLES } from '@/constants/events';
import { useStoreSelector } from '@/hooks/useStore';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { selectIsPro } from '@/store/selectors';
import { ReminderTimeRow } from './ReminderTimeRow';
import { LinkRow, Section, SwitchRow } from './rows';

const MAX_NAMED_COUNTRIES = 4;

function formatTicketCoverage(countries: string[], country: string) {
  if (countries.length === 0) return 'No country is covered yet';
  const names =
    countries.length > MAX_NAMED_COUNTRIES
      ? `${countries.length} countries`
      : countries.map(getCountryName).join(', ');
  return countries.includes(country)
    ? `Covers ${names}`
    : `Covers ${names}; not ${getCountryName(country)} yet`;
}

export function AlertsSection({
  account,
  settings,
}: {
  account: Account;
  settings: Settings;
}) {
  const navigation = useNavigation();
  const isPro = useStoreSelector(selectIsPro);
  const { updateSettings } = useUpdateSettings();
  const [isCalendarSheetOpen, setIsCalendarSheetOpen] = useState(false);

  const getToggleProps = (toggle: keyof Settings['alerts']) => ({
    isOn: settings.alerts[toggle],
    onChange: (isOn: boolean) => updateSettings({ alerts: { [toggle]: isOn } }),
  });
  const lockedToggleProps = {
    isOn: false,
    onChange: () => navigation.navigate('Paywall'),
  };

  return (
    <Section title="Alerts">
      <SwitchRow
        {...EVENT_STYLES.theatrical}
        label="Releases"
        note="New and moved dates, then 30, 7 and 1 days before and on the day"
        {...getToggleProps('release')}
      />
      <SwitchRow
        {...EVENT_STYLES.tickets}
        label="Ticket sales"
        note={formatTicketCoverage(account.ticket_countries, settings.country)}
        {...getToggleProps('tickets')}
      />
      <SwitchRow
        {...EVENT_STYLES.rerelease}
        label="Re-releases"
        note="When a film returns to cinemas"
        {...getToggleProps('rerelease')}
      />
      <SwitchRow
        {...EVENT_STYLES.digital}
        label="Digital and streaming"
        note={isPro ? 'When you can watch at home' : 'With Forereel Pro'}
        {...(isPro ? getToggleProps('digital') : lockedToggleProps)}
      />
      <ReminderTimeRow settings={settings} />
      <LinkRow
        icon="calendar-outline"
        label="Add to your calendar"
        value={account.calendar_url ? 'On' : 'Off'}
        onPress={() => setIsCalendarSheetOpen(true)}
      />
      {isCalendarSheetOpen && (
        <CalendarSubscriptionSheet
          onDismiss={() => setIsCalendarSheetOpen(false)}
        />
      )}
    </Section>
  );
}
