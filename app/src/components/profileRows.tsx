import {
  joinLabels,
  type PersonSummary,
  type StudioSummary,
} from '@forereel/core';
import { createFollow } from '@/store/writes';
import { FollowRow } from './FollowRow';

interface Suggested {
  works_with?: string | null;
}

function formatCaption(
  profession: string | undefined,
  row: Suggested & { known_for?: string | null; upcoming_count: number },
) {
  const lines = [
    joinLabels(
      profession,
      row.upcoming_count > 0 && `${row.upcoming_count}\u00a0upcoming`,
    ),
    row.works_with ? `Works with ${row.works_with}` : row.known_for,
  ];
  return lines.filter(Boolean).join('\n');
}

export function renderPersonRow(person: PersonSummary & Suggested) {
  const target = createFollow(
    'person',
    person.id,
    person.name,
    person.photo_url,
  );
  return (
    <FollowRow
      key={person.id}
      target={target}
      caption={formatCaption(person.professions[0], person)}
    />
  );
}

export function renderStudioRow(studio: StudioSummary & Suggested) {
  const target = createFollow(
    'studio',
    studio.id,
    studio.name,
    studio.logo_url,
  );
  return (
    <FollowRow
      key={studio.id}
      target={target}
      caption={formatCaption('Studio', studio)}
    />
  );
}
