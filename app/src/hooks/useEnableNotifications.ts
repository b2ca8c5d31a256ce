import { useServices } from '@/services/context';
import { requestNotificationPermission } from '@/store/sync';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** Returns the action that turns notifications on, or null when they are not known to be off. */
export function useEnableNotifications() {
  const { push } = useServices();
  const dispatch = useStoreDispatch();
  const permission = useStoreSelector(state => state.device.permission);
  if (permission === null || permission === 'granted') return null;
  return permission === 'denied'
    ? {
        label: 'Open system settings',
        onPress: () => push.openSystemSettings(),
      }
    : {
        label: 'Turn on notifications',
        onPress: () => dispatch(requestNotificationPermission()),
      };
}
