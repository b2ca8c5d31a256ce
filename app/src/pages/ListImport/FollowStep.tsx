import { formatCount, joinLabels, type WatchlistResult } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import tw from 'twrnc';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { FollowRow } from '@/components/FollowRow';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/SectionTitle';
import { useDateLocale } from '@/hooks/useStore';
import { createFilmFollow, createFollow } from '@/store/writes';
import { formatShortRelease } from '@/text/films';
import { StepHeading } from './StepHeading';

// Keeps the people in view below a long list of films.
const INITIAL_FILM_COUNT = 4;

function renderPeople(title: string, people: WatchlistResult['people']) {
  if (people.length === 0) return null;
  return [
    <SectionTitle key={title} title={title} />,
    people.map(person => (
      <FollowRow
        key={person.id}
        isQuiet
        target={createFollow(
          'person',
          person.id,
          person.name,
          person.photo_url,
        )}
        caption={joinLabels(
          `${person.film_count} of your films`,
          person.upcoming_count > 0 && `${person.upcoming_count} upcoming`,
        )}
      />
    )),
  ];
}

export function FollowStep({ result }: { result: WatchlistResult }) {
  const { saved_count, upcoming, people } = result;
  const navigation = useNavigation();
  const locale = useDateLocale();
  const [filmCount, setFilmCount] = useState(INITIAL_FILM_COUNT);
  const showAllAction = {
    label: `See all ${upcoming.length}`,
    onPress: () => setFilmCount(upcoming.length),
  };

  return (
    <>
      <List>
        <StepHeading
          title={`${formatCount(saved_count, 'film')} saved`}
          text={
            upcoming.length + people.length > 0
              ? 'Find them in your Library. Your feed and cinema alerts come from follows, so pick a few.'
              : 'Find them in your Library.'
          }
        />
        {upcoming.length > 0 && (
          <SectionTitle
            title="Still to come"
            action={upcoming.length > filmCount ? showAllAction : undefined}
          />
        )}
        {upcoming.slice(0, filmCount).map(film => (
          <FollowRow
            key={film.id}
            isQuiet
            target={createFilmFollow(film)}
            caption={formatShortRelease(film, locale)}
          />
        ))}
        {renderPeople(
          'Your directors',
          people.filter(({ role }) => role === 'director'),
        )}
        {renderPeople(
          'Your actors',
          people.filter(({ role }) => role === 'actor'),
        )}
      </List>
      <BottomBar>
        <Button
          label="Go to your feed"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true })
          }
          style={tw`flex-1`}
        />
      </BottomBar>
    </>
  );
}
