import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

export function FeedHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="section" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
