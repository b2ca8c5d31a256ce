import {
  type Follow,
  joinLabels,
  type PersonDetail,
  type StudioDetail,
} from '@forereel/core';
import { View } from 'react-native';
import tw from 'twrnc';
import { Avatar } from '@/components/Avatar';
import { IconLabel } from '@/components/IconLabel';
import { PosterGridSkeleton } from '@/components/PosterGrid';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { radius } from '@/constants/theme';
import { useFollow } from '@/hooks/useFollow';
import { formatFollowOptions } from '@/text/follows';

const AVATAR_SIZE = 104;

export function ProfileHero({
  profile,
  target,
}: {
  profile: PersonDetail | StudioDetail;
  target: Follow;
}) {
  const { follow } = useFollow(target);
  const followOptions = follow ? formatFollowOptions(follow) : '';
  const caption =
    'professions' in profile
      ? joinLabels(
          profile.professions.join(', '),
          profile.known_for && `known for ${profile.known_for}`,
        )
      : joinLabels(
          'Studio',
          profile.upcoming_count > 0 && `${profile.upcoming_count} upcoming`,
        );
  return (
    <View style={tw`items-center gap-1 px-4 pb-1`}>
      <Avatar
        name={target.name}
        url={target.image_url}
        size={AVATAR_SIZE}
        type={target.target_type}
      />
      <Text role="heading" variant="pageTitle" style={tw`mt-2 text-center`}>
        {profile.name}
      </Text>
      <Text color="secondary" style={tw`text-center`}>
        {caption}
      </Text>
      {followOptions !== '' && (
        <IconLabel
          icon="options-outline"
          color="secondary"
          label={joinLabels('Following', followOptions)}
        />
      )}
    </View>
  );
}

export function FilmographySkeleton() {
  return (
    <View style={tw`pt-12`}>
      <PosterGridSkeleton rowCount={1} />
    </View>
  );
}

export function ProfileSkeleton() {
  return (
    <>
      <Skeleton>
        <View style={tw`items-center gap-3`}>
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            borderRadius={radius.pill}
          />
          <SkeletonBlock width="50%" height={24} />
          <SkeletonBlock width="70%" height={14} />
        </View>
      </Skeleton>
      <FilmographySkeleton />
    </>
  );
}
