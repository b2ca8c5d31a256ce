import type { Credit } from '@forereel/core';
import { createFollow } from '@/store/writes';
import { formatJobs } from '@/text/people';
import { FollowRow } from './FollowRow';

export interface CreditedPerson extends Pick<
  Credit,
  'person_id' | 'name' | 'photo_url'
> {
  credits: Credit[];
}

/** Gives each person one entry, at the position of their first credit. */
export function groupCreditsByPerson(credits: readonly Credit[]) {
  const people = new Map<string, CreditedPerson>();
  for (const credit of credits) {
    const person = people.get(credit.person_id) ?? { ...credit, credits: [] };
    people.set(credit.person_id, {
      ...person,
      credits: [...person.credits, credit],
    });
  }
  return [...people.values()];
}

/** Returns a List row with the person's characters, or else their jobs. */
export function renderCreditRow({
  person_id,
  name,
  photo_url,
  credits,
}: CreditedPerson) {
  const characters = credits.flatMap(credit => credit.characters);
  return (
    <FollowRow
      key={person_id}
      target={createFollow('person', person_id, name, photo_url)}
      caption={characters.join(' / ') || formatJobs(credits)}
      isQuiet
    />
  );
}
