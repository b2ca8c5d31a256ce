import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FollowOptionsSheet } from '@/components/FollowOptionsSheet';
import { PermissionPrompt } from '@/components/PermissionPrompt';
import { UnfollowDialog } from '@/components/UnfollowDialog';
import { useFeedPreviewUpdates } from '@/hooks/useFeedPreviewUpdates';
import { useLocalReminders } from '@/hooks/useLocalReminders';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { paywallOpened } from '@/store/slices/blockedFollows';

/** The background work and overlays that belong to no single page. */
export function SignedInEffects() {
  useNotificationRouting();
  useLocalReminders();
  useOfflinePrefetch();
  useFeedPreviewUpdates();

  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const shouldOpenPaywall = useStoreSelector(
    state => state.blockedFollows.shouldOpenPaywall,
  );
  const unconfirmedUnfollow = useStoreSelector(
    state => state.overlays.unconfirmedUnfollow,
  );
  const optionsFollow = useStoreSelector(state => state.overlays.optionsFollow);

  useEffect(() => {
    if (!shouldOpenPaywall) return;
    dispatch(paywallOpened());
    navigation.navigate('Paywall');
  }, [shouldOpenPaywall, dispatch, navigation]);

  return (
    <>
      <PermissionPrompt />
      {optionsFollow && <FollowOptionsSheet follow={optionsFollow} />}
      {unconfirmedUnfollow && <UnfollowDialog follow={unconfirmedUnfollow} />}
    </>
  );
}
