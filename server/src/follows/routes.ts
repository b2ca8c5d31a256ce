import {
  filmStateParamsSchema,
  filmStateSchema,
  filmStateWriteSchema,
  followResultSchema,
  followWriteSchema,
  librarySchema,
  unfollowWriteSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { updateFilmState } from './filmStates';
import { followTarget, unfollowTarget } from './follows';
import { getLibrary } from './library';

export function registerFollowRoutes(api: Api, context: ServerContext) {
  api.get(
    '/library',
    {
      schema: {
        summary: 'Follows, saved films and hidden films',
        response: { 200: librarySchema },
      },
    },
    ({ viewer }) => getLibrary(context, viewer),
  );

  api.post(
    '/follows',
    {
      schema: {
        summary: 'Follow a person, studio or film',
        body: followWriteSchema,
        response: { 200: followResultSchema },
      },
    },
    ({ viewer, body }) => followTarget(context.db, viewer, body),
  );

  api.delete(
    '/follows',
    {
      schema: {
        summary: 'Unfollow',
        body: unfollowWriteSchema,
        response: { 200: followResultSchema },
      },
    },
    ({ viewer, body }) => unfollowTarget(context.db, viewer, body),
  );

  api.put(
    '/film-state/:filmId',
    {
      schema: {
        summary: 'Save or hide a film',
        params: filmStateParamsSchema,
        body: filmStateWriteSchema,
        response: { 200: filmStateSchema },
      },
    },
    ({ viewer, params, body }) =>
      updateFilmState(context.db, viewer, params.filmId, body),
  );
}
