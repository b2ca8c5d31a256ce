import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { selectIsPermissionPromptOpen } from '@/store/selectors';
import { permissionPromptSeen } from '@/store/slices/settings';
import { requestNotificationPermission } from '@/store/sync';
import { ConfirmDialog } from './ConfirmDialog';

/** Explains notifications once, after the first follow, before the system asks. */
export function PermissionPrompt() {
  const dispatch = useStoreDispatch();
  if (!useStoreSelector(selectIsPermissionPromptOpen)) return null;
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
