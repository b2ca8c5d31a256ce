import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { FloatingBar } from './FloatingBar';

/** A row of buttons fixed at the foot of a page. List and the snackbar both leave room for it. */
export function BottomBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <FloatingBar
      style={[styles.bar, { paddingBottom: insets.bottom + space.md }]}
    >
      {children}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
});
