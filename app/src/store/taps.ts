import type { FilmSummary, Follow } from '@forereel/core';
import type { Thunk } from '.';
import {
  selectCanRestoreFollow,
  selectFollowsByKey,
  selectIsUnlinkedFilm,
  selectLibrary,
} from './selectors';
import { noticeShown, unconfirmedUnfollowChanged } from './slices/overlays';
import { submitWrite } from './submitWrite';
import { createFilmFollow, type FilmFlag, getTargetKey } from './writes';

// Longer than a double tap, and shorter than it takes to read the next row.
const DOUBLE_TAP_MS = 400;

const FLAG_RESULTS = {
  saved: { on: 'saved to your library', off: 'removed from Saved' },
  hidden: { on: 'hidden', off: 'is no longer hidden' },
};

/** Returns false for a tap that lands on the row which has just replaced a removed one. */
function acceptTap(rowKey: string, removesRow: boolean): Thunk<boolean> {
  return (_dispatch, _getState, dependencies) => {
    if (dependencies.removedRowKey) {
      return dependencies.removedRowKey === rowKey;
    }
    if (removesRow) {
      dependencies.removedRowKey = rowKey;
      // Unlike a timestamp, a timer cannot expire ahead of a tap that waits behind a slow render.
      setTimeout(() => (dependencies.removedRowKey = undefined), DOUBLE_TAP_MS);
    }
    return true;
  };
}

/** Returns whether the tap was accepted. */
export function toggleFilmFlag(
  film: FilmSummary,
  flag: FilmFlag,
): Thunk<boolean> {
  return (dispatch, getState) => {
    const index = selectLibrary(getState())[flag].findIndex(
      ({ id }) => id === film.id,
    );
    const wasSet = index !== -1;
    const isSave = flag === 'saved' && !wasSet;
    if (!dispatch(acceptTap(`${flag}:${film.id}`, !isSave))) return false;

    const write = { type: flag, film, value: !wasSet };
    dispatch(
      noticeShown(
        isSave && selectIsUnlinkedFilm(getState(), film.id)
          ? {
              message: `${film.title} saved. It sends no cinema alerts unless you follow it.`,
              offeredFollow: createFilmFollow(film),
            }
          : {
              message: `${film.title} ${FLAG_RESULTS[flag][wasSet ? 'off' : 'on']}`,
              undoWrite: {
                ...write,
                value: wasSet,
                restoreIndex: wasSet ? index : undefined,
              },
            },
      ),
    );
    dispatch(submitWrite(write));
    return true;
  };
}

/** Returns whether the tap was accepted. */
export function toggleTargetFollow(target: Follow): Thunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const follow = selectFollowsByKey(state).get(getTargetKey(target));
    if (!dispatch(acceptTap(getTargetKey(target), follow !== undefined))) {
      return false;
    }

    if (!follow) {
      dispatch(submitWrite({ type: 'follow', follow: target }));
    } else if (selectCanRestoreFollow(state, follow)) {
      const restoreIndex = selectLibrary(state).follows.indexOf(follow);
      dispatch(
        noticeShown({
          message: `Unfollowed ${follow.name}`,
          undoWrite: { type: 'follow', follow, restoreIndex },
        }),
      );
      dispatch(submitWrite({ type: 'unfollow', follow }));
    } else {
      dispatch(unconfirmedUnfollowChanged(follow));
    }
    return true;
  };
}
