import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import { selectFollowCounts } from '@/store/selectors';
import { permissionPromptSeen } from '@/store/slices/settings';
import { requestNotificationPermission } from '@/store/sync';
import { ConfirmDialog } from './ConfirmDialog';

function selectShouldPrompt(state: RootState) {
  return (
    state.device.permission === 'undetermined' &&
    !state.settings.hasSeenPermissionPrompt &&
    selectFollowCounts(state).follows > 0
  );
}

/** Explains notifications once, after the first follow, before the system asks. */
export function PermissionPrompt() {
  const dispatch = useStoreDispatch();
  if (!useStoreSelector(selectShouldPrompt)) return null;
  return (
    <ConfirmDialog
      icon="notifications"
      title="Hear it first"
      message="Turn on notifications to know when a film you follow gets a date, goes on sale and opens."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={() => dispatch(requestNotificationPermission())}
      onCancel={() => dispatch(permissionPromptSeen())}
    />
  );
}
