import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SEARCH_PLACEHOLDER, searchPillStyle } from '@/components/searchPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { NewsRail } from './NewsRail';

export function FeedIntro() {
  const openSearch = useOpenSearch({ focus: true });
  return (
    <View style={styles.intro}>
      <Touchable
        accessibilityHint="Opens Search"
        onPress={openSearch}
        style={searchPillStyle}
      >
        <Icon name="search" size={18} color="muted" />
        <Text
          variant="lead"
          color="muted"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {SEARCH_PLACEHOLDER}
        </Text>
      </Touchable>
      <NewsRail />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: space.sm },
  placeholder: { flexShrink: 1 },
});
