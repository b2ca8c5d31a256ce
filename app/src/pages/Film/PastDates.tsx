import type { FilmDetail } from '@forereel/core';
import { Card } from '@/components/Card';
import { SectionTitle } from '@/components/SectionTitle';
import { useDateLocale } from '@/hooks/useStore';
import { DateRows } from './DateRows';
import { listLocalDates } from './dates';

export function PastDates({ film }: { film: FilmDetail }) {
  const { today } = useDateLocale();
  const dates = listLocalDates(film, 'past', today);
  if (dates.length === 0) return null;
  return (
    <>
      <SectionTitle title="Past dates" />
      <Card>
        <DateRows dates={dates} />
      </Card>
    </>
  );
}
