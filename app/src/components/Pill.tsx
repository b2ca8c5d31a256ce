import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { palette, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  isAccented?: boolean;
  isOutlined?: boolean;
}

export function Pill({
  label,
  icon,
  isAccented,
  isOutlined,
  style,
  ...props
}: Props) {
  return (
    <Touchable style={[tw`justify-center`, style]} {...props}>
      <View
        style={[
          styles.pill,
          isAccented && styles.accented,
          isOutlined && styles.outlined,
        ]}
      >
        {icon && <Icon name={icon} size={16} />}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={tw`shrink`}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  accented: { backgroundColor: palette.accent },
  outlined: {
    borderWidth: 1,
    borderColor: palette.track,
    paddingHorizontal: 13,
    backgroundColor: 'transparent',
  },
});
