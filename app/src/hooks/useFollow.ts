import type { Follow } from '@forereel/core';
import { selectFollowsByKey } from '@/store/selectors';
import { toggleTargetFollow } from '@/store/taps';
import { getTargetKey } from '@/store/writes';
import { playLightHaptic } from './haptics';
import { useStoreDispatch, useStoreSelector } from './useStore';

export function useFollow(target: Follow) {
  const dispatch = useStoreDispatch();
  const follow = useStoreSelector(state =>
    selectFollowsByKey(state).get(getTargetKey(target)),
  );

  function toggleFollow() {
    if (dispatch(toggleTargetFollow(target))) playLightHaptic();
  }

  return { follow, isFollowing: follow !== undefined, toggleFollow };
}
