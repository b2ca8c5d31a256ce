import { MAX_QUERY_LENGTH } from '@forereel/core';
import type { Ref } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { searchPillStyle } from './searchPill';
import { inputTextStyle, maxFontScale, palette } from '@/constants/theme';

interface Props {
  ref?: Ref<TextInput>;
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?(): void;
  onClear(): void;
}

export function SearchField({
  ref,
  label,
  placeholder,
  value,
  onChangeText,
  onSubmit,
  onClear,
}: Props) {
  return (
    <View style={searchPillStyle}>
      <Icon name="search" size={18} color={value ? 'text' : 'muted'} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        maxFontSizeMultiplier={maxFontScale.body}
        placeholderTextColor={palette.muted}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={inputTextStyle}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="muted"
          onPress={onClear}
        />
      )}
    </View>
  );
}
