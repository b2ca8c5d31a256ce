import type { FilmSummary, Follow, Library, TargetKey } from '@forereel/core';

/** A user's change, with the data needed to draw its result before the server answers. */
export type Write =
  | { type: 'follow' | 'unfollow'; follow: Follow }
  | { type: 'saved' | 'hidden'; film: FilmSummary; value: boolean };

export interface QueuedWrite {
  id: string;
  updatedAt: string;
  write: Write;
  /** A sent write stays in the outbox until a library response includes it. */
  isSent: boolean;
}

export function getTargetKey({ target_type, target_id }: TargetKey) {
  return `${target_type}:${target_id}`;
}

export function createFollow(
  targetType: 'person' | 'studio',
  id: string,
  name: string,
  imageUrl: string | null,
): Follow {
  return {
    target_type: targetType,
    target_id: id,
    name,
    image_url: imageUrl,
    roles: null,
    alerts: true,
    film: null,
  };
}

export function createFilmFollow(film: FilmSummary): Follow {
  return {
    target_type: 'film',
    target_id: film.id,
    name: film.title,
    image_url: film.poster_thumbnail_url,
    roles: null,
    alerts: true,
    film,
  };
}

export function applyWrite(library: Library, write: Write): Library {
  if ('film' in write) {
    const otherFilms = library[write.type].filter(
      film => film.id !== write.film.id,
    );
    return {
      ...library,
      [write.type]: write.value ? [write.film, ...otherFilms] : otherFilms,
    };
  }
  const isTarget = (follow: Follow) =>
    getTargetKey(follow) === getTargetKey(write.follow);
  if (write.type === 'unfollow') {
    return {
      ...library,
      follows: library.follows.filter(follow => !isTarget(follow)),
    };
  }
  return {
    ...library,
    follows: library.follows.some(isTarget)
      ? library.follows.map(follow =>
          isTarget(follow) ? write.follow : follow,
        )
      : [write.follow, ...library.follows],
    hidden: library.hidden.filter(film => film.id !== write.follow.film?.id),
  };
}

export function toRequest({ id, updatedAt, write }: QueuedWrite) {
  const metadata = { write_id: id, updated_at: updatedAt };
  if ('film' in write) {
    return {
      method: 'PUT',
      url: `/film-state/${encodeURIComponent(write.film.id)}`,
      body: { ...metadata, [write.type]: write.value },
    };
  }
  const { target_type, target_id, roles, alerts } = write.follow;
  return {
    method: write.type === 'follow' ? 'POST' : 'DELETE',
    url: '/follows',
    body: { ...metadata, target_type, target_id, roles, alerts },
  };
}
