import type { Follow } from '@forereel/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import tw from 'twrnc';
import { radius, space } from '@/constants/theme';
import { useFollow } from '@/hooks/useFollow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { Avatar } from './Avatar';
import { Pill } from './Pill';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const AVATAR_SIZE = 48;
// Below this width, measured at the user's text size, the name needs the icon's room.
const MIN_WIDTH_FOR_ICON = 360;

interface FollowPillProps {
  target: Follow;
  /** Leaves the red to the page's main action. */
  isQuiet?: boolean;
}

export function FollowPill({ target, isQuiet }: FollowPillProps) {
  const { isFollowing, toggleFollow } = useFollow(target);
  const label = isFollowing ? 'Following' : 'Follow';
  const icon = isFollowing ? 'checkmark' : 'add';
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  return (
    <Pill
      label={label}
      aria-label={`${label} ${target.name}`}
      accessibilityHint={isFollowing ? 'Unfollows' : undefined}
      icon={hasIcon ? icon : undefined}
      isAccented={!isFollowing && !isQuiet}
      isOutlined={!isFollowing && isQuiet}
      onPress={toggleFollow}
      style={hasIcon ? styles.pillWithIcon : styles.pill}
    />
  );
}

/** A person, studio or film that opens on a tap, beside its follow toggle. */
export function FollowRow({
  target,
  caption,
  isQuiet,
}: FollowPillProps & { caption: string }) {
  const openTarget = useOpenTarget();
  const isStacked = useIsTextLarge();
  return (
    <View style={[styles.row, isStacked && styles.wrapped]}>
      <Touchable
        onPress={() => openTarget(target.target_type, target.target_id)}
        style={[
          tw`flex-row items-center gap-3`,
          isStacked ? tw`w-full` : tw`flex-1`,
        ]}
      >
        <Avatar
          name={target.name}
          url={target.image_url}
          size={AVATAR_SIZE}
          type={target.target_type}
        />
        <View style={tw`flex-1`}>
          <Text variant="rowTitle" numberOfLines={2}>
            {target.name}
          </Text>
          {caption !== '' && (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {caption}
            </Text>
          )}
        </View>
      </Touchable>
      <FollowPill target={target} isQuiet={isQuiet} />
    </View>
  );
}

export function FollowRowSkeleton({ count = 6 }) {
  return (
    <Skeleton count={count}>
      <View style={tw`flex-row items-center gap-3`}>
        <SkeletonBlock
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          borderRadius={radius.pill}
        />
        <View style={tw`flex-1 gap-2`}>
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock width="85%" height={10} />
        </View>
        <SkeletonBlock width={90} height={34} borderRadius={radius.pill} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // Fits both labels, so that a tap does not reflow the row.
  pill: { minWidth: 92 },
  pillWithIcon: { minWidth: 112 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0 },
});
