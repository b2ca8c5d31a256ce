import { StyleSheet } from 'react-native';
import { Banner } from 'react-native-paper';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout, maxFontScale, palette, typography } from '@/constants/theme';
import { useEnableNotifications } from '@/hooks/useEnableNotifications';

export function PermissionBanner() {
  const action = useEnableNotifications();
  if (!action) return null;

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
            maxFontSizeMultiplier: maxFontScale.compact,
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
