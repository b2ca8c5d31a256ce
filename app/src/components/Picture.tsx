import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { fallbackGradients, palette } from '@/constants/theme';

interface Props {
  url: string | null;
  /** Selects the gradient behind `fallback`. */
  name: string;
  fallback: ReactNode;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function getFallbackGradient(name: string) {
  const hash = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return (
    fallbackGradients[hash % fallbackGradients.length] ?? fallbackGradients[0]
  );
}

/** Shows `fallback` on a gradient when the picture is missing or fails to load. */
export function Picture({ url, name, fallback, style, children }: Props) {
  // A URL rather than a flag, because lists recycle this component for other pictures.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          aria-hidden
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LinearGradient
          aria-hidden
          colors={getFallbackGradient(name)}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.fallback]}
        >
          {fallback}
        </LinearGradient>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.raised },
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
