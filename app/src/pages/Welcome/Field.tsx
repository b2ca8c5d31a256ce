import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import tw from 'twrnc';
import { ErrorText } from '@/components/ErrorText';
import { Icon, type IconName } from '@/components/Icon';
import {
  inputTextStyle,
  maxFontScale,
  layout,
  palette,
  radius,
  space,
} from '@/constants/theme';

interface Props extends TextInputProps {
  icon: IconName;
  label: string;
  errorMessage?: string;
}

export function Field({ icon, label, errorMessage, ...inputProps }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={tw`gap-2`}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <Icon name={icon} size={20} color="muted" />
        <TextInput
          aria-label={label}
          placeholder={label}
          maxFontSizeMultiplier={maxFontScale.body}
          placeholderTextColor={palette.muted}
          keyboardAppearance="dark"
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputTextStyle}
          {...inputProps}
        />
      </View>
      <ErrorText>{errorMessage}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.controlHeight,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.card,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.muted },
  invalid: { borderColor: palette.accentText },
});
