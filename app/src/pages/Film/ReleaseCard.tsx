import {
  EVENT_LABELS,
  type FilmDetail,
  isUpcoming,
  joinLabels,
  type TicketSale,
} from '@forereel/core';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { TextButton } from '@/components/TextButton';
import { EVENT_STYLES } from '@/constants/events';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useDateLocale } from '@/hooks/useStore';
import { formatForeignRelease, formatLocalTime } from '@/text/films';
import { DateRows, formatCinemaLabel } from './DateRows';
import { listLocalDates } from './dates';

/** Stands in for the local listed date of a film that has none. */
function NoLocalDateRow({ film }: { film: FilmDetail }) {
  const locale = useDateLocale();
  const undatedValue = isUpcoming(film, locale.today)
    ? 'To be announced'
    : 'No date';
  const foreignRelease =
    film.release &&
    formatForeignRelease(film.release, locale, { weekday: true });
  return (
    <DetailRow
      {...EVENT_STYLES.theatrical}
      label={
        foreignRelease
          ? 'No local date announced'
          : formatCinemaLabel(film.country)
      }
      value={foreignRelease ?? undatedValue}
    />
  );
}

function SaleRow({ sale }: { sale: TicketSale }) {
  const locale = useDateLocale();
  const openUrl = useOpenUrl();
  const venue = joinLabels(sale.chain, sale.format);
  const status = sale.is_open ? EVENT_LABELS.tickets : 'Tickets go on sale';
  return (
    <DetailRow
      {...EVENT_STYLES.tickets}
      label={venue || status}
      note={venue && status}
      value={sale.is_open ? undefined : formatLocalTime(sale.on_sale, locale)}
    >
      {sale.is_open && (
        <TextButton
          role="link"
          label="Get tickets"
          aria-label={joinLabels('Get tickets', venue)}
          color="gold"
          onPress={() => openUrl(sale.ticket_url)}
        />
      )}
    </DetailRow>
  );
}

export function ReleaseCard({ film }: { film: FilmDetail }) {
  const { today } = useDateLocale();
  if (film.status === 'cancelled') {
    return (
      <Card>
        <DetailRow
          icon="close-circle"
          color="accentText"
          label="This film was cancelled"
          note="It will not be released."
        />
      </Card>
    );
  }
  return (
    <Card>
      {film.release?.country !== film.country && <NoLocalDateRow film={film} />}
      <DateRows dates={listLocalDates(film, 'main', today)} />
      {film.ticket_sales.map((sale, index) => (
        <SaleRow key={index} sale={sale} />
      ))}
    </Card>
  );
}
