import type { FilmDetail, ReminderKind } from '@forereel/core';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { SectionTitle } from '@/components/SectionTitle';
import { ALERT_STYLES } from '@/constants/alerts';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectExcludedFilmIds } from '@/store/selectors';
import { formatLocalTime } from '@/text/films';

const REMINDER_LABELS: Partial<Record<ReminderKind, string>> = {
  d30: '30 days before',
  d7: 'A week before',
  d1: 'The day before',
  d0: 'Opening day',
  tickets: 'Ticket sale',
  digital: 'Out on digital',
};

export function UpcomingReminders({ film }: { film: FilmDetail }) {
  const locale = useDateLocale();
  const willReceive = useStoreSelector(
    state =>
      state.device.permission !== 'denied' &&
      !selectExcludedFilmIds(state).has(film.id),
  );
  if (!willReceive || film.reminders.length === 0) return null;

  return (
    <>
      <SectionTitle title="Your reminders" />
      <Card>
        {film.reminders.map(reminder => (
          <DetailRow
            key={reminder.kind}
            {...ALERT_STYLES[reminder.kind]}
            label={REMINDER_LABELS[reminder.kind] ?? 'Reminder'}
            value={formatLocalTime(reminder, locale)}
          />
        ))}
      </Card>
    </>
  );
}
