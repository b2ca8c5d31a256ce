import {
  EVENT_LABELS,
  formatDate,
  getCountryName,
  type LocalDate,
} from '@forereel/core';
import { DetailRow } from '@/components/DetailRow';
import { EVENT_STYLES } from '@/constants/events';
import { useDateLocale } from '@/hooks/useStore';

export function formatCinemaLabel(country: string) {
  return `${EVENT_LABELS.theatrical}, ${getCountryName(country)}`;
}

export function DateRows({ dates }: { dates: LocalDate[] }) {
  const locale = useDateLocale();
  return dates.map(({ type, date, label }) => (
    <DetailRow
      key={`${type} ${date}`}
      {...EVENT_STYLES[type]}
      label={
        type === 'theatrical'
          ? formatCinemaLabel(locale.country)
          : EVENT_LABELS[type]
      }
      note={label}
      value={formatDate(date, locale)}
    />
  ));
}
