import type { FilmDetail } from '@forereel/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import tw from 'twrnc';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** Opens the director's page, or the crew when there are several. */
export function Directors({ film }: { film: FilmDetail }) {
  const navigation = useNavigation();
  const directors = film.crew.filter(credit => credit.role === 'director');
  const [firstDirector] = directors;
  if (!firstDirector) return null;

  const action =
    directors.length === 1
      ? StackActions.push('Person', { id: firstDirector.person_id })
      : StackActions.push('Credits', { id: film.id, section: 'crew' });
  return (
    <Touchable
      onPress={() => navigation.dispatch(action)}
      style={tw`justify-center`}
    >
      <Text variant="caption" color="secondary">
        Directed by
      </Text>
      <Text variant="rowTitle" numberOfLines={2}>
        {directors.map(({ name }) => name).join(', ')}
      </Text>
    </Touchable>
  );
}
