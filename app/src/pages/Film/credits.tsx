import type { FilmDetail } from '@forereel/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { groupCreditsByPerson, renderCreditRow } from '@/components/creditRows';
import { FollowRow } from '@/components/FollowRow';
import { SectionTitle } from '@/components/SectionTitle';
import type { StackParams } from '@/constants/routes';
import { createFollow } from '@/store/writes';

const SECTION_TITLES = { cast: 'Cast', crew: 'Crew' };

function SeeAllTitle(params: StackParams['Credits']) {
  const navigation = useNavigation();
  return (
    <SectionTitle
      title={SECTION_TITLES[params.section]}
      action={{
        label: 'See all',
        'aria-label': `See all ${params.section}`,
        color: 'secondary',
        onPress: () =>
          navigation.dispatch(StackActions.push('Credits', params)),
      }}
    />
  );
}

/** Returns the leading cast or the key crew, under a title that leads to the rest. */
export function renderKeyCredits(film: FilmDetail, section: 'cast' | 'crew') {
  const people = groupCreditsByPerson(film[section]);
  if (people.length === 0) return null;
  const keyPeople = people.filter(({ credits }) =>
    credits.some(credit => credit.is_key),
  );
  return [
    keyPeople.length < people.length ? (
      <SeeAllTitle key="title" id={film.id} section={section} />
    ) : (
      <SectionTitle key="title" title={SECTION_TITLES[section]} />
    ),
    keyPeople.map(renderCreditRow),
  ];
}

export function renderStudioRows(studios: FilmDetail['studios']) {
  if (studios.length === 0) return null;
  return [
    <SectionTitle
      key="title"
      title={studios.length > 1 ? 'Studios' : 'Studio'}
    />,
    studios.map(({ id, name, logo_url }) => (
      <FollowRow
        key={id}
        target={createFollow('studio', id, name, logo_url)}
        caption=""
        isQuiet
      />
    )),
  ];
}
