import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DetailRow } from '@/components/DetailRow';
import { useStoreDispatch } from '@/hooks/useStore';
import { deleteAccount, signOut } from '@/store/authentication';
import { LinkRow, Section } from './rows';

const CONFIRMATIONS = {
  signOut: {
    createAction: signOut,
    dialog: {
      icon: 'log-out-outline',
      title: 'Sign out?',
      message: 'Alerts stop on this phone. Your follows stay in your account.',
      confirmLabel: 'Sign out',
    },
  },
  deleteAccount: {
    createAction: deleteAccount,
    dialog: {
      icon: 'trash-outline',
      title: 'Delete your account?',
      message:
        'Your follows, saved films, alerts and settings are erased for good. A Pro subscription is not cancelled by this: cancel it separately in your app store.',
      confirmLabel: 'Delete account',
    },
  },
} as const;

type Confirmation = (typeof CONFIRMATIONS)[keyof typeof CONFIRMATIONS];

export function AccountSection({ email }: { email: string | null }) {
  const dispatch = useStoreDispatch();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction({ createAction }: Confirmation) {
    setIsBusy(true);
    await dispatch(createAction());
    setIsBusy(false);
    setConfirmation(null);
  }

  return (
    <Section title="Account">
      <DetailRow
        icon="person-circle-outline"
        label={email ?? 'Signed in with Apple'}
      />
      <LinkRow
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setConfirmation(CONFIRMATIONS.signOut)}
      />
      <LinkRow
        icon="trash-outline"
        color="accentText"
        label="Delete account"
        onPress={() => setConfirmation(CONFIRMATIONS.deleteAccount)}
      />
      {confirmation && (
        <ConfirmDialog
          {...confirmation.dialog}
          isBusy={isBusy}
          onConfirm={() => runAction(confirmation)}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </Section>
  );
}
