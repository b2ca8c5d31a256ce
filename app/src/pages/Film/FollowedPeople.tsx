import type { FilmDetail } from '@forereel/core';
import { View } from 'react-native';
import tw from 'twrnc';
import { Avatar } from '@/components/Avatar';
import { groupCreditsByPerson } from '@/components/creditRows';
import { Rail } from '@/components/Rail';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useStoreSelector } from '@/hooks/useStore';
import { selectFollowsByKey } from '@/store/selectors';
import { getTargetKey } from '@/store/writes';
import { formatJobs } from '@/text/people';

export function FollowedPeople({ film }: { film: FilmDetail }) {
  const followsByKey = useStoreSelector(selectFollowsByKey);
  const openTarget = useOpenTarget();
  const people = groupCreditsByPerson(
    [...film.crew, ...film.cast].filter(credit =>
      followsByKey.has(
        getTargetKey({ target_type: 'person', target_id: credit.person_id }),
      ),
    ),
  );
  if (people.length === 0) return null;

  return (
    <>
      <SectionTitle title="People you follow" />
      <Rail>
        {people.map(({ person_id, name, photo_url, credits }) => (
          <Touchable
            key={person_id}
            onPress={() => openTarget('person', person_id)}
            style={tw`flex-row items-center gap-2 pr-3`}
          >
            <Avatar name={name} url={photo_url} size={44} type="person" />
            <View>
              <Text variant="label">{name}</Text>
              <Text variant="caption" color="muted">
                {formatJobs(credits)}
              </Text>
            </View>
          </Touchable>
        ))}
      </Rail>
    </>
  );
}
