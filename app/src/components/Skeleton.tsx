import times from 'lodash/times';
import { Fragment, type ReactNode, useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { palette, radius, space } from '@/constants/theme';

/** Repeats `children` in a pulse, which Reanimated skips under reduced motion. */
export function Skeleton({
  count = 1,
  children,
}: {
  count?: number;
  children: ReactNode;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, pulseStyle]}
    >
      {times(count, index => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}

export function SkeletonBlock(style: ViewStyle) {
  return <View style={[styles.block, style]} />;
}

const styles = StyleSheet.create({
  group: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  block: { borderRadius: radius.card, backgroundColor: palette.card },
});
