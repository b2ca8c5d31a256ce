import { joinLabels, type WatchOffer } from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout, space } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useOpenUrl } from '@/hooks/useOpenUrl';

interface Props {
  offer: WatchOffer;
  isUserService: boolean;
}

/** A service that has the film. It opens the service when the offer has a URL. */
export function OfferTile({ offer, isUserService }: Props) {
  const openUrl = useOpenUrl();
  const style = [styles.tile, useIsTextLarge() && tw`w-full`];
  const { service_name, logo_url, kind, url } = offer;
  const note = joinLabels(
    isUserService && 'Your service',
    kind === 'free' && 'Free',
  );
  const service = (
    <>
      <Avatar name={service_name} url={logo_url} size={32} />
      <View style={tw`shrink`}>
        <Text>{service_name}</Text>
        {note !== '' && (
          <Text variant="tag" color="digital">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  if (!url) return <View style={style}>{service}</View>;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={style}>
      {service}
      <Icon name="open-outline" size={14} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two columns, or one where they would be too narrow for a name.
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '50%',
    minWidth: 150,
    minHeight: layout.touchTarget,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
});
