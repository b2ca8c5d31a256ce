import { type FilmDetail, formatDate, type WatchOffer } from '@forereel/core';
import { View } from 'react-native';
import tw from 'twrnc';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useDateLocale } from '@/hooks/useStore';

const OFFER_GROUPS = [
  { kind: 'stream', label: 'Stream' },
  { kind: 'rent', label: 'Rent' },
  { kind: 'buy', label: 'Buy' },
] as const;

function OfferGroup({
  label,
  offers,
}: {
  label: string;
  offers: WatchOffer[];
}) {
  if (offers.length === 0) return null;
  return (
    <View style={tw`gap-2 px-3 py-2`}>
      <Text variant="tag" color="muted">
        {label}
      </Text>
      <View style={tw`flex-row flex-wrap gap-x-4 gap-y-2`}>
        {offers.map(({ service_name, logo_url }) => (
          <View
            key={service_name}
            style={tw`max-w-full flex-row items-center gap-2`}
          >
            <Avatar name={service_name} url={logo_url} size={32} />
            <Text style={tw`shrink`}>{service_name}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function WhereToWatch({ film }: { film: FilmDetail }) {
  const locale = useDateLocale();
  return (
    <>
      <SectionTitle title="Where to watch" />
      <Card style={tw`py-1`}>
        {film.watch_offers.length === 0 && (
          <DetailRow
            icon="tv-outline"
            label="Not available to watch at home in your country yet"
          />
        )}
        {OFFER_GROUPS.map(({ kind, label }) => (
          <OfferGroup
            key={kind}
            label={label}
            offers={film.watch_offers.filter(offer => offer.kind === kind)}
          />
        ))}
        {film.digital_date !== null && (
          <DetailRow
            icon="calendar-outline"
            color="digital"
            label="Digital release"
            value={formatDate(film.digital_date, locale)}
          />
        )}
      </Card>
    </>
  );
}
