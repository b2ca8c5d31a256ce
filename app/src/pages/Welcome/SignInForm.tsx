import { useState } from 'react';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { selectAccount } from '@/store/selectors';
import { signOut } from '@/store/signOut';
import { syncWithServer } from '@/store/sync';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignInProgress } from './SignInProgress';
import type { SignInStep } from './useSignInStep';

export function SignInForm({ step }: { step: SignInStep }) {
  const dispatch = useStoreDispatch();
  const mail = useStoreSelector(state => state.signIn.mail);
  const hasToken = useStoreSelector(state => state.session.token !== null);
  const account = useStoreSelector(selectAccount);
  const accountQuery = api.endpoints.getAccount.useQueryState();
  const [typedEmail, setTypedEmail] = useState(mail?.email);

  // With a token, this page stays up only until the account has loaded.
  if (hasToken) {
    return (
      <SignInProgress
        errorMessage={
          accountQuery.isError ? accountQuery.error.message : undefined
        }
        onRetry={() => dispatch(syncWithServer())}
        onCancel={() => dispatch(signOut())}
      />
    );
  }
  if (step.source === 'external' && (step.isRunning || step.retryStep)) {
    return (
      <SignInProgress
        errorMessage={step.error?.message}
        onRetry={() => step.retryStep?.()}
        onCancel={step.clearError}
      />
    );
  }
  return mail ? (
    <CodeForm email={mail.email} step={step} />
  ) : (
    <EmailForm
      email={typedEmail ?? account?.user.email ?? ''}
      onChangeEmail={setTypedEmail}
      step={step}
    />
  );
}
