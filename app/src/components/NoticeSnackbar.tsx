import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { layout, radius, space, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { noticeDismissed, rolesFollowChanged } from '@/store/slices/overlays';
import { submitWrite } from '@/store/submitWrite';
import { Text } from './Text';

const DURATION_MS = 5000;

export function NoticeSnackbar() {
  const dispatch = useStoreDispatch();
  const notice = useStoreSelector(state => state.overlays.notice);
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(notice?.message);
  if (!notice) return null;

  const { id, message, undoWrite, rolesFollow } = notice;
  const action =
    (undoWrite && {
      label: 'Undo',
      onPress: () => dispatch(submitWrite(undoWrite)),
    }) ??
    (rolesFollow && {
      label: 'Roles',
      onPress: () => dispatch(rolesFollowChanged(rolesFollow)),
    });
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
      wrapperStyle={{
        bottom: Math.max(keyboardHeight, layout.actionBarHeight - space.xs),
      }}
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
