import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { requestSignInMail } from '@/store/authentication';
import {
  cacheBrowsingChanged,
  selectIsSessionExpired,
} from '@/store/slices/session';
import { AppleButton } from './AppleButton';
import { Field } from './Field';
import type { SignInStep } from './useSignInStep';

interface Props {
  email: string;
  step: SignInStep;
  onChangeEmail(email: string): void;
}

export function EmailForm({ email, step, onChangeEmail }: Props) {
  const dispatch = useStoreDispatch();
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);

  function updateEmail(text: string) {
    step.clearError();
    onChangeEmail(text);
  }

  function sendMail() {
    // A second mail would supersede the first one's code.
    if (step.isRunning) return;
    step.runStep({
      source: 'form',
      run: () => dispatch(requestSignInMail(email)),
    });
  }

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
        value={email}
        onChangeText={updateEmail}
        onSubmitEditing={sendMail}
        errorMessage={step.error?.message}
      />
      <Button
        label={step.retryStep ? 'Retry' : 'Email me a sign-in link'}
        isLoading={step.isRunning}
        onPress={sendMail}
      />
      <AppleButton step={step} />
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
