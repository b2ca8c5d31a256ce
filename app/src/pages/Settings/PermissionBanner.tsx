import { StyleSheet } from 'react-native';
import { Banner } from 'react-native-paper';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout, palette, typography } from '@/constants/theme';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { requestNotificationPermission } from '@/store/sync';

export function PermissionBanner() {
  const { push } = useServices();
  const dispatch = useStoreDispatch();
  const permission = useStoreSelector(state => state.device.permission);
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? {
          label: 'Open system settings',
          onPress: () => push.openSystemSettings(),
        }
      : {
          label: 'Turn on notifications',
          onPress: () => dispatch(requestNotificationPermission()),
        };
  return (
    <Card>
      <Banner
        visible
        elevation={0}
        icon={() => <Icon name="notifications-off" size={26} color="gold" />}
        actions={[
          {
            ...action,
            textColor: palette.accentText,
            labelStyle: typography.label,
            contentStyle: styles.action,
          },
        ]}
      >
        <Text>
          Notifications are off, so reminders show only in your Calendar.
        </Text>
      </Banner>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: layout.touchTarget },
});
