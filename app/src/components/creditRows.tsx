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

/** Names the person's characters, or else their jobs. */
export function formatCreditCaption({ credits }: CreditedPerson) {
  return (
    credits.flatMap(credit => credit.characters).join(' / ') ||
    formatJobs(credits)
  );
}

export function renderCreditRow(person: CreditedPerson) {
  const { person_id, name, photo_url } = person;
  return (
    <FollowRow
      key={person_id}
      target={createFollow('person', person_id, name, photo_url)}
      caption={formatCreditCaption(person)}
      isQuiet
    />
  );
}
