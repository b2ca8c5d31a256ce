import { optionsFollowChanged } from '@/store/slices/overlays';
import { cacheBrowsingChanged } from '@/store/slices/session';
import { submitWrite } from '@/store/submitWrite';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** The button of the current notice, if it has one. */
export function useNoticeAction() {
  const dispatch = useStoreDispatch();
  const notice = useStoreSelector(state => state.overlays.notice);
  const isBrowsingCache = useStoreSelector(
    state => state.session.isBrowsingCache,
  );
  const { undoWrite, offeredFollow, optionsFollow } = notice ?? {};

  if (undoWrite) {
    return { label: 'Undo', onPress: () => dispatch(submitWrite(undoWrite)) };
  }
  if (offeredFollow) {
    return {
      label: 'Follow',
      onPress: () =>
        dispatch(submitWrite({ type: 'follow', follow: offeredFollow })),
    };
  }
  if (optionsFollow) {
    return {
      label: 'Options',
      onPress: () => dispatch(optionsFollowChanged(optionsFollow)),
    };
  }
  // Without a session, whatever needs the server fails with "Sign in again".
  if (isBrowsingCache) {
    return {
      label: 'Sign in',
      onPress: () => dispatch(cacheBrowsingChanged(false)),
    };
  }
  return undefined;
}
