import {
  type Follow,
  joinLabels,
  type PersonDetail,
  type StudioDetail,
} from '@forereel/core';
import { View } from 'react-native';
import tw from 'twrnc';
import { Avatar } from '@/components/Avatar';
import { PosterGridSkeleton } from '@/components/PosterGrid';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { radius } from '@/constants/theme';

const AVATAR_SIZE = 104;

export function ProfileHero({
  profile,
  target,
}: {
  profile: PersonDetail | StudioDetail;
  target: Follow;
}) {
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
      <Text
        role="heading"
        variant="pageTitle"
        style={tw`mt-2 max-w-full text-center`}
      >
        {profile.name}
      </Text>
      <Text color="secondary" style={tw`text-center`}>
        {caption}
      </Text>
    </View>
  );
}

export function ProfileSkeleton() {
  return (
    <>
      <Skeleton>
        <View style={tw`items-center gap-3 pb-10`}>
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            borderRadius={radius.pill}
          />
          <SkeletonBlock width="50%" height={24} />
          <SkeletonBlock width="70%" height={14} />
        </View>
      </Skeleton>
      <PosterGridSkeleton rowCount={1} />
    </>
  );
}
