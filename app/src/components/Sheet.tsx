import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { contentColumnStyle, palette, radius, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { closeSheet, registerSheet } from './openSheets';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onDismiss(): void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel="Dismiss"
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that opens when it is mounted. It brings its own gesture root,
 * so that a launch loads neither Gesture Handler nor Reanimated.
 */
export function Sheet({ title, onDismiss, children }: Props) {
  const insets = useSafeAreaInsets();
  // The portal lies outside the page's error boundary, so errors are passed on to it.
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <GestureHandlerRootView style={contentColumnStyle}>
        <BottomSheet
          ref={registerSheet}
          onClose={onDismiss}
          topInset={insets.top}
          enablePanDownToClose
          // Content panning would take vertical drags away from a picker wheel.
          enableContentPanningGesture={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={closeSheet}
              style={{ paddingBottom: insets.bottom + space.lg }}
            >
              <View style={styles.header}>
                <Text role="heading" variant="section" style={tw`flex-1`}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label="Close"
                  color="secondary"
                  onPress={closeSheet}
                />
              </View>
              <ErrorBoundary fallback={null} onError={showBoundary}>
                {children}
              </ErrorBoundary>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
});
