import {
  type FilmDates,
  findExceededLimit,
  type FollowResult,
  type FollowWrite,
  isUpcoming,
  LIMIT_MESSAGES,
  type TargetKey,
  type UnfollowWrite,
} from '@forereel/core';
import { sql } from 'kysely';
import { runUserWrite } from '../alerts/userWrites';
import type { Database } from '../database/connection';
import { selectFilmDates } from '../films/summaries';
import { createNotFoundError, selectTargetName } from '../films/targets';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';
import { FILM_YEAR, selectActiveTargets, selectLinks } from '../links/queries';
import { writeFilmFlag } from './filmStates';
import { getWriteTime, registerWrite } from './writes';

interface FollowState {
  target_name: string | null;
  follows: number;
  studios: number;
  followed_at: Date | null;
  unfollowed_at: Date | null;
}

function matchTarget({ target_type, target_id }: TargetKey) {
  return sql<boolean>`(target_type = ${target_type} and target_id = ${target_id})`;
}

/** Loads the follow's state and decides whether `write` is new and the latest. */
async function prepareWrite(
  transaction: Database,
  viewer: Viewer,
  write: UnfollowWrite,
) {
  const { rows } = await sql<FollowState>`
    select
      ${selectTargetName(write)} as target_name,
      count(*)::int as follows,
      count(*) filter (where target_type = 'studio')::int as studios,
      max(updated_at) filter (where ${matchTarget(write)}) as followed_at,
      (select updated_at from follow_tombstones where user_id = ${viewer.userId} and ${matchTarget(write)}) as unfollowed_at
    from follows where user_id = ${viewer.userId}
  `.execute(transaction);
  // An aggregate always has one row.
  const [state] = rows as [FollowState];
  const updatedAt = getWriteTime(write, viewer.now);
  const storedAt = state.followed_at ?? state.unfollowed_at;
  // A stored time can be ahead of this server's clock, and a current write must still win.
  const isLatest =
    storedAt === null || storedAt <= updatedAt || viewer.now <= updatedAt;
  const isNew = await registerWrite(transaction, viewer, write);
  return {
    counts: state,
    isKnownTarget: state.target_name !== null,
    isFollowing: state.followed_at !== null,
    shouldApply: isNew && isLatest,
    updatedAt,
  };
}

/** Stores the follow, and counts the upcoming films that it links and no earlier follow did. */
async function storeFollow(
  transaction: Database,
  viewer: Viewer,
  { target_type, target_id, roles, alerts }: FollowWrite,
  updatedAt: Date,
) {
  const targets = selectActiveTargets(viewer.today);
  // A write without roles keeps the stored ones.
  const updatedRoles =
    roles === undefined ? sql`follows.roles` : sql`excluded.roles`;
  // The rest of the statement sees the table as it was before the insert.
  const { rows } = await sql<FilmDates & { year: number | null }>`
    with stored as (
      insert into follows (user_id, target_type, target_id, roles, alerts, created_at, updated_at)
      values (${viewer.userId}, ${target_type}, ${target_id}, ${roles ?? null}, ${alerts ?? true}, ${viewer.now}, ${updatedAt})
      on conflict (user_id, target_id, target_type) do update
      set roles = ${updatedRoles}, alerts = coalesce(${alerts ?? null}, follows.alerts), updated_at = excluded.updated_at
      returning *
    )
    select ${FILM_YEAR} as year, dates.*
    from (
      select film_id from ${selectLinks(targets, sql`stored`)} link
      except
      select film_id from ${selectLinks(targets)} link where user_id = ${viewer.userId}
    ) added
    cross join lateral (select id, year from films where id = added.film_id limit 1) film
    cross join lateral ${selectFilmDates(sql`film.id`, viewer.country)} dates
  `.execute(transaction);
  return rows.filter(film => isUpcoming(film, viewer.today)).length;
}

export function followTarget(db: Database, viewer: Viewer, write: FollowWrite) {
  const { userId, now } = viewer;
  const { target_type, target_id } = write;
  return runUserWrite(
    db,
    { userId, now, target: write },
    async (transaction): Promise<FollowResult> => {
      const { counts, isKnownTarget, isFollowing, shouldApply, updatedAt } =
        await prepareWrite(transaction, viewer, write);
      if (!isKnownTarget) throw createNotFoundError(target_type);
      if (!shouldApply) return { following: isFollowing, added_film_count: 0 };

      const limit =
        isFollowing || viewer.isPro
          ? null
          : findExceededLimit(counts, target_type);
      if (limit) {
        throw new ApiError('limit_reached', LIMIT_MESSAGES[limit], { limit });
      }

      if (target_type === 'film') {
        await writeFilmFlag(transaction, viewer, {
          filmId: target_id,
          flag: 'hidden',
          value: false,
          updatedAt,
        });
      }
      const filmCount = await storeFollow(
        transaction,
        viewer,
        write,
        updatedAt,
      );
      return { following: true, added_film_count: isFollowing ? 0 : filmCount };
    },
  );
}

export function unfollowTarget(
  db: Database,
  viewer: Viewer,
  write: UnfollowWrite,
) {
  const { userId, now } = viewer;
  return runUserWrite(
    db,
    { userId, now, target: write },
    async (transaction): Promise<FollowResult> => {
      const { isFollowing, shouldApply, updatedAt } = await prepareWrite(
        transaction,
        viewer,
        write,
      );
      if (!shouldApply) return { following: isFollowing, added_film_count: 0 };

      await sql`
      with removed as (delete from follows where user_id = ${userId} and ${matchTarget(write)})
      insert into follow_tombstones (user_id, target_type, target_id, updated_at)
      values (${userId}, ${write.target_type}, ${write.target_id}, ${updatedAt})
      on conflict (user_id, target_id, target_type) do update set updated_at = excluded.updated_at
    `.execute(transaction);
      return { following: false, added_film_count: 0 };
    },
  );
}
