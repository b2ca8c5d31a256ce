import type { FilmDetail, ReminderKind } from '@forereel/core';
import { shallowEqual } from 'react-redux';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Pill } from '@/components/Pill';
import { SectionTitle } from '@/components/SectionTitle';
import { ALERT_STYLES, COUNTDOWN_LABELS } from '@/constants/alerts';
import { useEnableNotifications } from '@/hooks/useEnableNotifications';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectFilmReminders } from '@/store/selectors';
import { formatLocalTime } from '@/text/films';

const REMINDER_LABELS: Record<ReminderKind, string> = {
  ...COUNTDOWN_LABELS,
  tickets_soon: 'Just before the sale',
  tickets: 'Ticket sale',
  digital: 'Out on digital',
  announced: 'New date',
  date_changed: 'Date changed',
  rerelease: 'Back in cinemas',
  streaming: 'Streaming',
};

export function UpcomingReminders({ film }: { film: FilmDetail }) {
  const locale = useDateLocale();
  const enableAction = useEnableNotifications();
  const isDenied = useStoreSelector(
    state => state.device.permission === 'denied',
  );
  const reminders = useStoreSelector(
    state => selectFilmReminders(state, film),
    shallowEqual,
  );
  if (reminders.length === 0) return null;

  return (
    <>
      <SectionTitle title="Your reminders" />
      <Card>
        {enableAction && (
          <>
            <DetailRow
              icon="notifications-off"
              color="gold"
              label="Notifications are off"
              note="This phone will not remind you. The dates stay in your Calendar."
            />
            <Pill {...enableAction} style={tw`mb-1 ml-10 mr-3 self-start`} />
          </>
        )}
        {!isDenied &&
          reminders.map(reminder => (
            <DetailRow
              key={`${reminder.kind} ${reminder.at}`}
              {...ALERT_STYLES[reminder.kind]}
              label={REMINDER_LABELS[reminder.kind]}
              value={formatLocalTime(reminder, locale)}
            />
          ))}
      </Card>
    </>
  );
}
