import type { NavigationContainerRef } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackParams } from '@/constants/routes';
import { layout, radius, space, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useNoticeAction } from '@/hooks/useNoticeAction';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { noticeDismissed } from '@/store/slices/overlays';
import { Text } from './Text';

const DURATION_MS = 5000;

/** The pages whose main buttons lie where the snackbar would otherwise be. */
const TOP_SNACKBAR_PAGES: (keyof StackParams)[] = [
  'Welcome',
  'CountrySetup',
  'Paywall',
];

type NavigationRef = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Returns a position under the header, or else above the keyboard or the bottom bar. */
function usePosition(navigationRef: NavigationRef): ViewStyle {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const pageName = useSyncExternalStore(
    onChange => navigationRef.addListener('state', onChange),
    () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name,
  );
  return TOP_SNACKBAR_PAGES.some(name => name === pageName)
    ? { top: insets.top + layout.headerHeight, bottom: 'auto' }
    : { bottom: Math.max(keyboardHeight, layout.actionBarHeight - space.xs) };
}

export function NoticeSnackbar({
  navigationRef,
}: {
  navigationRef: NavigationRef;
}) {
  const dispatch = useStoreDispatch();
  const notice = useStoreSelector(state => state.overlays.notice);
  const position = usePosition(navigationRef);
  const action = useNoticeAction();
  useAnnouncement(notice?.message);
  if (!notice) return null;

  const { id, message } = notice;
  return (
    <Snackbar
      // A new key restarts the timer for each notice.
      key={id}
      visible
      duration={DURATION_MS}
      onDismiss={() => dispatch(noticeDismissed())}
      action={
        action && {
          ...action,
          labelStyle: styles.actionLabel,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={position}
      style={styles.snackbar}
    >
      <Text color="secondary">{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: space.lg, borderRadius: radius.card },
  action: { minHeight: layout.touchTarget },
  actionLabel: { ...typography.label, fontWeight: '700' },
});
