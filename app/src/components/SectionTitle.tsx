import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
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
      <Text role="heading" variant="section" style={tw`flex-1`}>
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
});
