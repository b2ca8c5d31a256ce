import { View } from 'react-native';
import tw from 'twrnc';
import { Icon } from '@/components/Icon';
import { SEARCH_PLACEHOLDER, searchPillStyle } from '@/components/searchPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { NextUpRail } from './NextUpRail';

export function FeedIntro() {
  const openSearch = useOpenSearch({ focus: true });
  return (
    <View style={tw`pb-4`}>
      <Touchable
        accessibilityHint="Opens Search"
        onPress={openSearch}
        style={searchPillStyle}
      >
        <Icon name="search" size={18} color="muted" />
        <Text variant="lead" color="muted" numberOfLines={1} style={tw`shrink`}>
          {SEARCH_PLACEHOLDER}
        </Text>
      </Touchable>
      <NextUpRail />
    </View>
  );
}
