import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { PermissionPrompt } from '@/components/PermissionPrompt';
import { RolesSheet } from '@/components/RolesSheet';
import { useLocalReminders } from '@/hooks/useLocalReminders';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useStoreSelector } from '@/hooks/useStore';

/** The background work and overlays that belong to no single page. */
export function SignedInEffects() {
  useNotificationRouting();
  useLocalReminders();
  useOfflinePrefetch();

  const navigation = useNavigation();
  const blockedFollow = useStoreSelector(state => state.overlays.blockedFollow);
  const rolesFollow = useStoreSelector(state => state.overlays.rolesFollow);

  useEffect(() => {
    if (blockedFollow) navigation.navigate('Paywall');
  }, [blockedFollow, navigation]);

  return (
    <>
      <PermissionPrompt />
      {rolesFollow && <RolesSheet follow={rolesFollow} />}
    </>
  );
}
