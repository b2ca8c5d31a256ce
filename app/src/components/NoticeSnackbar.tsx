import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackParams } from '@/constants/routes';
import {
  layout,
  maxFontScale,
  radius,
  space,
  typography,
} from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNoticeAction } from '@/hooks/useNoticeAction';
import { useStoreDispatch } from '@/hooks/useStore';
import { noticeDismissed } from '@/store/slices/overlays';
import { Text } from './Text';

const DURATION_MS = 5000;

/** The pages whose main buttons lie where the snackbar would otherwise be. */
const TOP_SNACKBAR_PAGES: (keyof StackParams)[] = [
  'Welcome',
  'CountrySetup',
  'Paywall',
];

/** Returns a position under the header, or else above the keyboard or the bottom bar. */
function usePosition(keyboardHeight: number): ViewStyle {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const pageName = useSyncExternalStore(
    onChange => navigation.addListener('state', onChange),
    () => navigation.getState()?.routes.at(-1)?.name,
  );
  return TOP_SNACKBAR_PAGES.some(name => name === pageName)
    ? { top: insets.top + layout.headerHeight, bottom: 'auto' }
    : { bottom: Math.max(keyboardHeight, layout.actionBarHeight - space.xs) };
}

export function NoticeSnackbar({
  message,
  keyboardHeight,
}: {
  message: string;
  keyboardHeight: number;
}) {
  const dispatch = useStoreDispatch();
  const position = usePosition(keyboardHeight);
  const action = useNoticeAction();
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={DURATION_MS}
      onDismiss={() => dispatch(noticeDismissed())}
      action={
        action && {
          ...action,
          maxFontSizeMultiplier: maxFontScale.compact,
          labelStyle: styles.actionLabel,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={position}
      style={styles.snackbar}
    >
      <Text color="secondary" maxFontSizeMultiplier={maxFontScale.compact}>
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: space.lg, borderRadius: radius.card },
  action: { minHeight: layout.touchTarget },
  actionLabel: { ...typography.label, fontWeight: '700' },
});
