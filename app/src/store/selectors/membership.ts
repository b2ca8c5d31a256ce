import type { FilmLink, Follow } from '@forereel/core';
import { getTargetKey } from '../writes';

type FollowsByKey = Map<string, Follow>;
type Link = Pick<FilmLink, 'target_type' | 'target_id' | 'role' | 'minor_kind'>;

function createDirectLink(filmId: string): FilmLink {
  return {
    target_type: 'film',
    target_id: filmId,
    name: null,
    role: null,
    jobs: [],
    minor_kind: null,
  };
}

function findFollow(link: Link, followsByKey: FollowsByKey) {
  const follow = followsByKey.get(getTargetKey(link));
  const isExcludedRole =
    link.role && follow?.roles?.includes(link.role) === false;
  return isExcludedRole ? undefined : follow;
}

/** Brings the server's `links` of a film in line with the follows on this phone. */
export function listCurrentLinks<ServerLink extends Link>(
  filmId: string,
  links: ServerLink[],
  followsByKey: FollowsByKey,
) {
  const hasDirectLink = links.some(link => link.target_type === 'film');
  return [
    ...(hasDirectLink ? [] : [createDirectLink(filmId)]),
    ...links,
  ].filter(link => findFollow(link, followsByKey));
}

export function hasAlertingLink(
  filmId: string,
  links: Link[],
  followsByKey: FollowsByKey,
) {
  return [createDirectLink(filmId), ...links].some(
    link => !link.minor_kind && findFollow(link, followsByKey)?.alerts,
  );
}
