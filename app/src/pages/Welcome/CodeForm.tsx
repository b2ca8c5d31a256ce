import { SIGN_IN_CODE_LENGTH } from '@forereel/core';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStoreDispatch } from '@/hooks/useStore';
import { requestSignInMail, signIn } from '@/store/authentication';
import { signInChanged } from '@/store/slices/signIn';
import { Field } from './Field';
import type { SignInStep } from './useSignInStep';

export function CodeForm({ email, step }: { email: string; step: SignInStep }) {
  const dispatch = useStoreDispatch();
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const sentText = `We sent ${wasResent ? 'a new' : 'an'} email to`;
  useAnnouncement(`${sentText} ${email}`);

  function submitCode(digits: string) {
    step.runStep({
      source: 'form',
      run: () => dispatch(signIn({ email, code: digits })),
    });
  }

  function updateCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
    else step.clearError();
  }

  async function resendMail() {
    setCode('');
    await dispatch(requestSignInMail(email));
    setWasResent(true);
  }

  function editEmail() {
    step.clearError();
    dispatch(signInChanged({ mail: null }));
  }

  return (
    <>
      <Text
        aria-live="polite"
        variant="lead"
        color="secondary"
        style={tw`mb-2`}
      >
        {sentText} <Text variant="rowTitle">{email}</Text>. Tap its link, or
        enter its code here.
      </Text>
      <Field
        autoFocus
        icon="keypad-outline"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={updateCode}
        errorMessage={step.error?.message}
      />
      {step.retryStep ? (
        <Button label="Retry" onPress={step.retryStep} />
      ) : (
        <Button
          label="Sign in"
          isLoading={step.isRunning}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      )}
      <View style={tw`flex-row flex-wrap justify-between`}>
        <TextButton
          label="Change email"
          color="secondary"
          disabled={step.isRunning}
          onPress={editEmail}
        />
        <TextButton
          label="Send again"
          color="secondary"
          disabled={step.isRunning}
          onPress={() => step.runStep({ source: 'form', run: resendMail })}
        />
      </View>
    </>
  );
}
