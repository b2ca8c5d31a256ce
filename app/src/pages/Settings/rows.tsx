import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { DetailRow, type DetailRowProps } from '@/components/DetailRow';
import { Icon } from '@/components/Icon';
import { SectionTitle } from '@/components/SectionTitle';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/theme';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <SectionTitle title={title} />
      <Card style={tw`mb-2 py-1`}>{children}</Card>
    </>
  );
}

export function LinkRow({
  onPress,
  isLocked,
  isDisabled,
  ...row
}: DetailRowProps & {
  onPress(): void;
  isLocked?: boolean;
  isDisabled?: boolean;
}) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={tw`flex-row items-center pr-3`}
    >
      <View style={tw`flex-1`}>
        <DetailRow {...row} />
      </View>
      <Icon
        name={isLocked ? 'lock-closed' : 'chevron-forward'}
        size={16}
        color="muted"
      />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...row
}: DetailRowProps & { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <View style={tw`flex-row items-center pr-3`}>
      {/* Widens the touch target to the row. Assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={tw`flex-1`}
      >
        <DetailRow {...row} />
      </Pressable>
      <Switch
        aria-label={row.label}
        color={palette.accentText}
        value={isOn}
        onValueChange={onChange}
      />
    </View>
  );
}
