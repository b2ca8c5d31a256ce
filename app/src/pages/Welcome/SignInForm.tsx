import { useState } from 'react';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { selectAccount } from '@/store/selectors';
import { signOut } from '@/store/signOut';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignInProgress } from './SignInProgress';
import type { SignInStep } from './useSignInStep';

/** The last step: the Welcome page stays up until the account has loaded. */
function AccountProgress() {
  const dispatch = useStoreDispatch();
  const { isError, error, refetch } = api.useGetAccountQuery();
  return (
    <SignInProgress
      errorMessage={isError ? error.message : undefined}
      onRetry={refetch}
      onCancel={() => dispatch(signOut())}
    />
  );
}

export function SignInForm({ step }: { step: SignInStep }) {
  const mail = useStoreSelector(state => state.signIn.mail);
  const hasToken = useStoreSelector(state => state.session.token !== null);
  const account = useStoreSelector(selectAccount);
  const [typedEmail, setTypedEmail] = useState(mail?.email);

  if (hasToken) return <AccountProgress />;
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
