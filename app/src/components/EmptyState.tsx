import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Has screen readers announce the title and message. */
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, isError, action }: Props) {
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View aria-live={isError ? 'polite' : 'off'} style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={34} color="accentText" />
      </View>
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: 56,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  text: { textAlign: 'center' },
  action: { minWidth: 160, marginTop: space.lg },
});
