import { SIGN_IN_CODE_LENGTH } from '@forereel/core';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Field } from './Field';
import type { SignInController } from './useSignIn';

export function CodeForm({ signIn }: { signIn: SignInController }) {
  const { email, submitCredentials } = signIn;
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);

  function updateCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      submitCredentials({ email, code: digits });
    }
  }

  async function resendMail() {
    setCode('');
    setWasResent(await signIn.sendMail());
  }

  return (
    <>
      <Text
        aria-live="polite"
        variant="lead"
        color="secondary"
        style={tw`mb-2`}
      >
        We sent {wasResent ? 'a new' : 'an'} email to{' '}
        <Text variant="rowTitle">{email}</Text>. Tap its link, or enter its code
        here.
      </Text>
      <Field
        autoFocus
        icon="keypad-outline"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={updateCode}
        errorMessage={signIn.errorMessage}
      />
      <Button
        label={signIn.canRetry ? 'Retry' : 'Sign in'}
        isLoading={signIn.isBusy}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submitCredentials({ email, code })}
      />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <TextButton
          label="Change email"
          color="secondary"
          onPress={signIn.editEmail}
        />
        <TextButton
          label="Send again"
          color="secondary"
          disabled={signIn.isBusy}
          onPress={resendMail}
        />
      </View>
    </>
  );
}
