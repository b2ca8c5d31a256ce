import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { contentColumnStyle } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useStoreSelector } from '@/hooks/useStore';
import { selectIsPermissionPromptOpen } from '@/store/selectors';
import { NoticeSnackbar } from './NoticeSnackbar';

/** Shows the current notice. The snackbar's code loads with the first one. */
export function NoticeHost() {
  const notice = useStoreSelector(state => state.overlays.notice);
  const keyboardHeight = useKeyboardHeight();
  // A first follow raises both, and the snackbar could cover the prompt's buttons.
  const isPromptOpen = useStoreSelector(selectIsPermissionPromptOpen);
  if (!notice || isPromptOpen) return null;
  // A new key puts each notice above any open sheet, and restarts its timer and announcement.
  return (
    <Portal key={notice.id}>
      <View style={styles.column}>
        <NoticeSnackbar
          message={notice.message}
          keyboardHeight={keyboardHeight}
        />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumnStyle, pointerEvents: 'box-none' },
});
