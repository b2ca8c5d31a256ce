import {
  type DateChange,
  type DateLocale,
  EVENT_LABELS,
  type FilmDetail,
  formatDate,
  formatForeignCountry,
  joinLabels,
} from '@forereel/core';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { DetailRow, type DetailRowProps } from '@/components/DetailRow';
import { SectionTitle } from '@/components/SectionTitle';
import { useDateLocale } from '@/hooks/useStore';

function describeChange(
  change: DateChange,
  locale: DateLocale,
): DetailRowProps {
  const [previous, current] = [change.previous_date, change.date].map(
    date => date && formatDate(date, locale, { weekday: false }),
  );
  if (!current) {
    return { icon: 'close-circle-outline', label: `${previous} withdrawn` };
  }
  if (!previous) {
    return { icon: 'sparkles-outline', label: `Set for ${current}` };
  }
  return {
    icon: 'swap-horizontal',
    label: `Moved from ${previous} to ${current}`,
  };
}

export function DateHistory({ film }: { film: FilmDetail }) {
  const locale = useDateLocale();
  if (film.date_history.length === 0) return null;

  return (
    <>
      <SectionTitle title="Date history" />
      <Card style={tw`py-1`}>
        {film.date_history.map((change, index) => (
          <DetailRow
            key={index}
            {...describeChange(change, locale)}
            note={joinLabels(
              EVENT_LABELS[change.type],
              formatForeignCountry(change, film.country),
              `Updated ${formatDate(change.changed_on, locale, { weekday: false })}`,
            )}
          />
        ))}
      </Card>
    </>
  );
}
