import type { Follow } from '@forereel/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { layout, palette, radius, space } from '@/constants/theme';
import { useFollow } from '@/hooks/useFollow';
import { BarBackground } from './BarBackground';
import { Button } from './Button';

/** The bar at the foot of a detail page: Follow, then any `children`. */
export function ActionBar({
  target,
  children,
}: {
  target: Follow;
  children?: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const { isFollowing, toggleFollow } = useFollow(target);
  const followLabel = target.target_type === 'film' ? 'Follow film' : 'Follow';
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + space.md }]}>
      <BarBackground />
      <Button
        label={isFollowing ? 'Following' : followLabel}
        icon={isFollowing ? 'checkmark' : 'add'}
        variant={isFollowing ? 'secondary' : 'primary'}
        onPress={toggleFollow}
        style={tw`flex-1`}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  iconButton: {
    width: layout.controlHeight,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
  },
});

export const actionBarButtonStyle = styles.iconButton;
