import { Button } from '@/components/Button';
import type { AppleSignInService } from '@/services/types';
import { CONSOLE_URL } from './devConsole';

export const fakeAppleSignIn: AppleSignInService = {
  isAvailable: async () => true,
  signIn: async () =>
    (
      await fetch(`${CONSOLE_URL}/apple-credentials`, { method: 'POST' })
    ).json(),
  Button: props => (
    <Button
      label="Sign in with Apple"
      icon="logo-apple"
      variant="light"
      {...props}
    />
  ),
};
