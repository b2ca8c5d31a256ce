import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { LegalLinks } from '@/components/LegalLinks';
import { Text } from '@/components/Text';
import type { PageProps } from '@/constants/routes';
import { applyOpacity, palette, space } from '@/constants/theme';
import { useStoreDispatch } from '@/hooks/useStore';
import { signIn } from '@/store/authentication';
import markImage from '../../../assets/mark.png';
import wallImage from '../../../assets/welcome-wall.jpg';
import { SignInForm } from './SignInForm';
import { useSignInStep } from './useSignInStep';

const FADE_COLORS = [
  applyOpacity(palette.ground, 0.3),
  applyOpacity(palette.ground, 0.25),
  palette.ground,
] as const;

export function WelcomePage({ route, navigation }: PageProps<'Welcome'>) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const dispatch = useStoreDispatch();
  const step = useSignInStep();
  const { runStep } = step;
  const token = route.params?.token;

  useEffect(() => {
    if (!token) return;
    navigation.setParams({ token: undefined });
    runStep({ source: 'external', run: () => dispatch(signIn({ token })) });
  }, [token, navigation, runStep, dispatch]);

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
      <ScrollView
        ref={scrollRef}
        // The keyboard shrinks the view, and the form at its end must stay visible.
        onLayout={() => scrollRef.current?.scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow`}
      >
        <View style={styles.wall}>
          <Image
            source={wallImage}
            aria-hidden
            contentPosition="top"
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={FADE_COLORS}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View
          style={[styles.form, { paddingBottom: insets.bottom + space.xs }]}
        >
          <View style={tw`flex-row items-center gap-3`}>
            <Image
              source={markImage}
              aria-hidden
              contentFit="contain"
              style={styles.mark}
            />
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
              Forereel
            </Text>
          </View>
          <SignInForm step={step} />
          <LegalLinks />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  wall: { flexGrow: 1, minHeight: 120 },
  form: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.lg },
  mark: { width: 44, height: 36 },
});
