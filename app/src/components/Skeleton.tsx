import times from 'lodash/times';
import { Fragment, type ReactNode, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { palette, radius, space } from '@/constants/theme';

/** Repeats `children` in a pulse, unless the user has asked for reduced motion. */
export function Skeleton({
  count = 1,
  children,
}: {
  count?: number;
  children: ReactNode;
}) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      if (!isReduced) pulse.start();
    });
    return pulse.stop;
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, { opacity }]}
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
