import {
  EVENT_LABELS,
  type FilmDetail,
  formatDate,
  getCountryName,
  isUpcoming,
  type DateLocale,
} from '@forereel/core';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { TextButton } from '@/components/TextButton';
import { EVENT_STYLES } from '@/constants/events';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useDateLocale } from '@/hooks/useStore';
import { formatLocalTime } from '@/text/films';

function describeTheatricalRelease(film: FilmDetail, locale: DateLocale) {
  const label = `${EVENT_LABELS.theatrical}, ${getCountryName(film.country)}`;
  if (!film.theatrical_date) {
    const isExpected = !film.digital_date && isUpcoming(film, locale.today);
    return { label, value: isExpected ? 'To be announced' : 'No date' };
  }
  const date = formatDate(film.theatrical_date, locale);
  return film.is_us_fallback
    ? { label, note: 'No local date announced', value: `US: ${date}` }
    : { label, value: date };
}

export function ReleaseCard({ film }: { film: FilmDetail }) {
  const locale = useDateLocale();
  const openUrl = useOpenUrl();
  const sale = film.ticket_sale;
  return (
    <Card>
      {sale && film.tickets_on_sale && (
        <DetailRow
          {...EVENT_STYLES.tickets}
          label={EVENT_LABELS.tickets}
          note={sale.chain}
        >
          <TextButton
            role="link"
            label="Get tickets"
            onPress={() => openUrl(sale.ticket_url)}
          />
        </DetailRow>
      )}
      {sale && !film.tickets_on_sale && (
        <DetailRow
          {...EVENT_STYLES.tickets}
          label="Tickets go on sale"
          note={sale.chain}
          value={formatLocalTime(sale.on_sale, locale)}
        />
      )}
      <DetailRow
        {...EVENT_STYLES.theatrical}
        {...describeTheatricalRelease(film, locale)}
      />
      {film.re_releases.map(({ start_date, label }) => (
        <DetailRow
          key={start_date}
          {...EVENT_STYLES.rerelease}
          label={EVENT_LABELS.rerelease}
          note={label}
          value={formatDate(start_date, locale)}
        />
      ))}
      {film.digital_date !== null && (
        <DetailRow
          {...EVENT_STYLES.digital}
          label={EVENT_LABELS.digital}
          value={formatDate(film.digital_date, locale)}
        />
      )}
    </Card>
  );
}
