import { type Account, FALLBACK_COUNTRY, type Settings } from '@forereel/core';
import { useState } from 'react';
import { CalendarSubscriptionSheet } from '@/components/CalendarSubscriptionSheet';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { ReminderDaysRow } from './ReminderDaysRow';
import { ReminderTimeRow } from './ReminderTimeRow';
import { LinkRow, Section, SwitchRow } from './rows';

export function RemindersSection({
  account,
  settings,
}: {
  account: Account;
  settings: Settings;
}) {
  const { updateSettings } = useUpdateSettings();
  const [isCalendarSheetOpen, setIsCalendarSheetOpen] = useState(false);

  return (
    <Section title="Reminders">
      <ReminderDaysRow days={settings.reminder_days} />
      <ReminderTimeRow settings={settings} />
      {settings.country !== FALLBACK_COUNTRY && (
        <SwitchRow
          icon="flag-outline"
          label="Count down to US dates"
          note="When a film has no local date yet"
          isOn={settings.us_reminders}
          onChange={isOn => updateSettings({ us_reminders: isOn })}
        />
      )}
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
