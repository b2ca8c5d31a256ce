import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';

/** A horizontal scroller whose content lines up with the page margins. */
export function Rail(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
