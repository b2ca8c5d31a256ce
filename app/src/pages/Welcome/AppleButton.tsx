import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/constants/theme';
import { useStoreDispatch } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { signIn } from '@/store/authentication';
import type { SignInStep } from './useSignInStep';

export function AppleButton({ step }: { step: SignInStep }) {
  const { appleSignIn } = useServices();
  const dispatch = useStoreDispatch();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  async function signInWithApple() {
    const credentials = await appleSignIn.signIn();
    if (!credentials) return;
    // A step of its own, so that Retry does not open Apple's sheet again.
    await step.runStep({
      source: 'external',
      run: () => dispatch(signIn(credentials)),
    });
  }

  if (!isAvailable) return null;
  return (
    <appleSignIn.Button
      style={styles.button}
      onPress={() => step.runStep({ source: 'external', run: signInWithApple })}
    />
  );
}

const styles = StyleSheet.create({
  // The native button has no height of its own.
  button: { height: layout.controlHeight },
});
