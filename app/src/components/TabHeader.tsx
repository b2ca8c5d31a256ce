import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palette, radius, space } from '@/constants/theme';
import { useAlerts } from '@/hooks/useAlerts';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Laid out like Paper's app bar, whose many modules would otherwise load at launch. */
export function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const unreadCount = useAlerts().data?.pages[0]?.unread_count ?? 0;
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <Text
        role="heading"
        variant="tabTitle"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        size={25}
        onPress={() => navigation.navigate('Alerts')}
      >
        {unreadCount > 0 && <View style={styles.unreadDot} />}
      </IconButton>
      <IconButton
        icon="settings-outline"
        label="Settings"
        size={25}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: layout.headerHeight,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingLeft: space.md },
  unreadDot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
});
