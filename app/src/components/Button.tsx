import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import {
  layout,
  maxFontScale,
  palette,
  radius,
  typography,
} from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { background: palette.accent, color: 'text' },
  secondary: { background: palette.raised, color: 'text' },
  light: { background: palette.text, color: 'ground' },
  text: { background: 'transparent', color: 'secondary' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Narrows the margins of the label. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isCompact,
  style,
}: Props) {
  const isTextLarge = useIsTextLarge();
  const { background, color } = VARIANTS[variant];
  const leading = isLoading ? (
    <Spinner color={color} />
  ) : (
    icon && <Icon name={icon} size={20} color={color} />
  );
  return (
    <PaperButton
      mode={variant === 'text' ? 'text' : 'contained'}
      compact={isCompact || isTextLarge}
      buttonColor={background}
      textColor={palette[color]}
      icon={leading ? () => leading : undefined}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      accessibilityLabel={label}
      // Paper keeps a label to one line.
      maxFontSizeMultiplier={maxFontScale.compact}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, variant === 'text' && typography.label]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  content: { minHeight: layout.controlHeight },
  label: { ...typography.rowTitle, fontWeight: '700', letterSpacing: 0 },
});
