import type { Follow } from '@forereel/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, palette, radius } from '@/constants/theme';
import { useFollow } from '@/hooks/useFollow';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { FollowOptionsButton } from './FollowOptionsButton';

/** The bar at the foot of a detail page: Follow and its options, then any `children`. */
export function ActionBar({
  target,
  children,
}: {
  target: Follow;
  children?: ReactNode;
}) {
  const { isFollowing, toggleFollow } = useFollow(target);
  const followLabel = target.target_type === 'film' ? 'Follow film' : 'Follow';
  return (
    <BottomBar>
      <Button
        label={isFollowing ? 'Following' : followLabel}
        icon={isFollowing ? 'checkmark' : 'add'}
        variant={isFollowing ? 'secondary' : 'primary'}
        isCompact
        onPress={toggleFollow}
        style={styles.follow}
      />
      <FollowOptionsButton target={target} style={styles.iconButton} />
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Keeps the label whole beside three icon buttons on a narrow phone.
  follow: { flex: 1, minWidth: 128 },
  iconButton: {
    flexShrink: 1,
    width: layout.controlHeight,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
  },
});

export const actionBarButtonStyle = styles.iconButton;
