import { useEffect, useState } from 'react';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import {
  cacheBrowsingChanged,
  selectIsSessionExpired,
} from '@/store/slices/session';
import { Field } from './Field';
import type { SignInController } from './useSignIn';

export function EmailForm({ signIn }: { signIn: SignInController }) {
  const { appleSignIn } = useServices();
  const dispatch = useStoreDispatch();
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);
  const [isAppleAvailable, setIsAppleAvailable] = useState(false);

  useEffect(() => {
    appleSignIn.isAvailable().then(setIsAppleAvailable);
  }, [appleSignIn]);

  return (
    <>
      <Text variant="lead" color="secondary" style={tw`mb-2`}>
        {isSessionExpired
          ? 'Your session has ended. Sign in again to get updates and send your changes.'
          : 'Follow the people behind the films. Know the day their next one opens.'}
      </Text>
      <Field
        icon="mail-outline"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        value={signIn.email}
        onChangeText={signIn.setEmail}
        onSubmitEditing={signIn.sendMail}
        errorMessage={signIn.errorMessage}
      />
      <Button
        label={signIn.canRetry ? 'Retry' : 'Email me a sign-in link'}
        isLoading={signIn.isBusy}
        onPress={signIn.sendMail}
      />
      {isAppleAvailable && (
        <Button
          label="Sign in with Apple"
          icon="logo-apple"
          variant="light"
          onPress={signIn.signInWithApple}
        />
      )}
      {isSessionExpired && (
        <Button
          label="Browse saved data"
          variant="text"
          onPress={() => dispatch(cacheBrowsingChanged(true))}
        />
      )}
    </>
  );
}
