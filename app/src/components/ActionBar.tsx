import type { Follow } from '@forereel/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import tw from 'twrnc';
import { layout, palette, radius } from '@/constants/theme';
import { useFollow } from '@/hooks/useFollow';
import { BottomBar } from './BottomBar';
import { Button } from './Button';

/** The bar at the foot of a detail page: Follow, then any `children`. */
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
        onPress={toggleFollow}
        style={tw`flex-1`}
      />
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    width: layout.controlHeight,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
  },
});

export const actionBarButtonStyle = styles.iconButton;
