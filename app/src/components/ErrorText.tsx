import type { StyleProp, TextStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

interface Props {
  children: string | null | undefined;
  style?: StyleProp<TextStyle>;
}

/** An error message that screen readers announce. Renders nothing without one. */
export function ErrorText({ children: message, style }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text
      role="alert"
      accessibilityLiveRegion="polite"
      color="accentText"
      style={style}
    >
      {message}
    </Text>
  );
}
