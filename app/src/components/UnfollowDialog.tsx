import { type Follow, FREE_LIMITS } from '@forereel/core';
import { useStoreDispatch } from '@/hooks/useStore';
import {
  noticeShown,
  unconfirmedUnfollowChanged,
} from '@/store/slices/overlays';
import { submitWrite } from '@/store/submitWrite';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before an unfollow that a free limit would not let the user undo. */
export function UnfollowDialog({ follow }: { follow: Follow }) {
  const dispatch = useStoreDispatch();
  const closeDialog = () => dispatch(unconfirmedUnfollowChanged(null));

  function confirmUnfollow() {
    closeDialog();
    dispatch(noticeShown({ message: `Unfollowed ${follow.name}` }));
    dispatch(submitWrite({ type: 'unfollow', follow }));
  }

  return (
    <ConfirmDialog
      icon="person-remove-outline"
      title={`Unfollow ${follow.name}?`}
      message={`A free account has ${FREE_LIMITS.follows} follows, ${FREE_LIMITS.studios} of them studios. You are over that limit, so this cannot be undone.`}
      confirmLabel="Unfollow"
      cancelLabel="Keep following"
      onConfirm={confirmUnfollow}
      onCancel={closeDialog}
    />
  );
}
