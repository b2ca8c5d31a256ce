import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { palette, radius, space } from '@/constants/theme';
import { useAlerts } from '@/hooks/useAlerts';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const unreadCount = useAlerts().data?.pages[0]?.unread_count ?? 0;
  return (
    <Appbar.Header mode="small">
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
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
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
