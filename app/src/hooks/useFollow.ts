import type { Follow } from '@forereel/core';
import { selectFollowsByKey } from '@/store/selectors';
import { submitUndoableWrite, submitWrite } from '@/store/submitWrite';
import { getTargetKey } from '@/store/writes';
import { playLightHaptic } from './haptics';
import { useStoreDispatch, useStoreSelector } from './useStore';

export function useFollow(target: Follow) {
  const dispatch = useStoreDispatch();
  const follow = useStoreSelector(state =>
    selectFollowsByKey(state).get(getTargetKey(target)),
  );

  function toggleFollow() {
    playLightHaptic();
    if (follow) {
      dispatch(
        submitUndoableWrite(
          { type: 'unfollow', follow },
          `Unfollowed ${follow.name}`,
        ),
      );
    } else dispatch(submitWrite({ type: 'follow', follow: target }));
  }

  return { follow, isFollowing: follow !== undefined, toggleFollow };
}
