import type { FilmDetail, OfferKind } from '@forereel/core';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { View } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectSettings } from '@/store/selectors';
import { DateRows } from './DateRows';
import { listLocalDates } from './dates';
import { OfferTile } from './OfferTile';

const GROUPS = ['Stream', 'Rent', 'Buy'] as const;

const OFFER_GROUPS: Record<OfferKind, (typeof GROUPS)[number]> = {
  stream: 'Stream',
  free: 'Stream',
  rent: 'Rent',
  buy: 'Buy',
};

/** Lists a group's services: the user's own first, then free ones. */
function OfferGroup({ film, group }: { film: FilmDetail; group: string }) {
  const userServices = useStoreSelector(selectSettings)?.services ?? [];
  const offers = sortBy(
    film.watch_offers.filter(offer => OFFER_GROUPS[offer.kind] === group),
    offer => !userServices.includes(offer.service_name),
    offer => offer.kind !== 'free',
  );
  if (offers.length === 0) return null;
  return (
    <View style={tw`px-3 pb-1 pt-2`}>
      <Text variant="tag" color="muted">
        {group}
      </Text>
      <View style={tw`flex-row flex-wrap`}>
        {uniqBy(offers, 'service_name').map(offer => (
          <OfferTile
            key={offer.service_name}
            offer={offer}
            isUserService={userServices.includes(offer.service_name)}
          />
        ))}
      </View>
    </View>
  );
}

export function WhereToWatch({ film }: { film: FilmDetail }) {
  const { today } = useDateLocale();
  return (
    <>
      <SectionTitle title="Where to watch" />
      <Card style={tw`py-1`}>
        {film.watch_offers.length === 0 && (
          <DetailRow
            icon="home-outline"
            label="Not available to watch at home in your country yet"
          />
        )}
        {GROUPS.map(group => (
          <OfferGroup key={group} film={film} group={group} />
        ))}
        <DateRows dates={listLocalDates(film, 'watch', today)} />
      </Card>
    </>
  );
}
