import type {
  FilmSummary,
  Follow,
  Library,
  MarkAlertsRead,
  TargetKey,
} from '@forereel/core';

export type FilmFlag = 'saved' | 'hidden';

interface Restorable {
  /** Set by Undo: the index that the row had in its list. A restore changes nothing else. */
  restoreIndex?: number;
}

interface FollowWrite extends Restorable {
  type: 'follow' | 'unfollow';
  follow: Follow;
}

interface FlagWrite extends Restorable {
  type: FilmFlag;
  film: FilmSummary;
  value: boolean;
}

/** A user's change, with the data needed to draw its result before the server answers. */
export type Write =
  FollowWrite | FlagWrite | { type: 'read'; selection: MarkAlertsRead };

export interface QueuedWrite {
  id: string;
  updatedAt: string;
  write: Write;
  /** A sent write stays in the outbox until the lists include it. */
  isSent: boolean;
  /** Whether the crash reporter knows of its failure. */
  isReported: boolean;
  /** Whether an attempt has failed since launch. */
  hasFailed?: boolean;
}

export function getTargetKey({ target_type, target_id }: TargetKey) {
  return `${target_type}:${target_id}`;
}

/** A film's follow and its flags share a key, because following a film unhides it. */
export function getWriteKey(write: Write) {
  if (write.type === 'read') return JSON.stringify(write.selection);
  return getTargetKey(
    'film' in write ? createFilmFollow(write.film) : write.follow,
  );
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

function insertRow<Row>(rows: Row[], row: Row, index = 0) {
  return [...rows.slice(0, index), row, ...rows.slice(index)];
}

function applyFlagWrite(films: FilmSummary[], write: FlagWrite) {
  const isTarget = (film: FilmSummary) => film.id === write.film.id;
  if (!write.value) return films.filter(film => !isTarget(film));
  return films.some(isTarget)
    ? films
    : insertRow(films, write.film, write.restoreIndex);
}

function applyFollowWrite(
  { follows, hidden }: Library,
  write: FollowWrite,
): Partial<Library> {
  const { roles, alerts, film } = write.follow;
  const isTarget = (follow: Follow) =>
    getTargetKey(follow) === getTargetKey(write.follow);
  if (write.type === 'unfollow') {
    return { follows: follows.filter(follow => !isTarget(follow)) };
  }
  if (follows.some(isTarget)) {
    return {
      follows: follows.map(follow =>
        isTarget(follow) ? { ...follow, roles, alerts } : follow,
      ),
    };
  }
  const shouldUnhide = film && write.restoreIndex === undefined;
  return {
    follows: insertRow(follows, write.follow, write.restoreIndex),
    hidden: shouldUnhide ? hidden.filter(({ id }) => id !== film.id) : hidden,
  };
}

export function applyWrite(library: Library, write: Write): Library {
  if (write.type === 'read') return library;
  return 'film' in write
    ? { ...library, [write.type]: applyFlagWrite(library[write.type], write) }
    : { ...library, ...applyFollowWrite(library, write) };
}

export function toRequest({ id, updatedAt, write }: QueuedWrite) {
  if (write.type === 'read') {
    return { method: 'POST', url: '/alerts/read', body: write.selection };
  }
  const metadata = {
    write_id: id,
    updated_at: updatedAt,
    restore: write.restoreIndex !== undefined,
  };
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
