import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: TextButtonProps;
}) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget + space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  title: { flex: 1 },
});
