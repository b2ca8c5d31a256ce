import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { fallbackGradients, palette } from '@/constants/theme';

interface Props {
  url: string | null;
  /** A smaller copy, which may be cached when `url` cannot be loaded. */
  thumbnailUrl?: string | null;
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
export function Picture({
  url,
  thumbnailUrl,
  name,
  fallback,
  style,
  children,
}: Props) {
  // URLs rather than a flag, because lists recycle this component for other pictures.
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const source = [url, thumbnailUrl].find(
    candidate => candidate && !failedUrls.includes(candidate),
  );
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <Image
          source={source}
          recyclingKey={source}
          aria-hidden
          onError={() => setFailedUrls([...failedUrls.slice(-1), source])}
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
