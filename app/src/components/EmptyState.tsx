import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Has screen readers announce the title and message. */
  isError?: boolean;
  /** Leaves room for content under it. */
  isCompact?: boolean;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isError,
  isCompact,
  action,
  children,
}: Props) {
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  // Large text takes the icon's room, which keeps the action on screen.
  const isTextLarge = useIsTextLarge();
  return (
    <View
      aria-live={isError ? 'polite' : 'off'}
      style={[
        styles.container,
        (isCompact || isTextLarge) && styles.compactContainer,
      ]}
    >
      {!isTextLarge && (
        <View style={[styles.badge, isCompact && styles.compactBadge]}>
          <Icon name={icon} size={isCompact ? 26 : 34} color="accentText" />
        </View>
      )}
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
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
  compactContainer: { paddingVertical: space.lg },
  compactBadge: { width: 56, height: 56 },
  text: { textAlign: 'center' },
  action: { minWidth: 160, marginTop: space.lg },
});
