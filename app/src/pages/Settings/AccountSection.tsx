import { formatCount } from '@forereel/core';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DetailRow } from '@/components/DetailRow';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { deleteAccount } from '@/store/accountDeletion';
import { selectUnsentWriteCount } from '@/store/selectors';
import { signOut } from '@/store/signOut';
import {
  cacheBrowsingChanged,
  selectIsSessionExpired,
} from '@/store/slices/session';
import { LinkRow, Section } from './rows';

interface DialogProps {
  onClose(): void;
}

function SignOutDialog({ onClose }: DialogProps) {
  const dispatch = useStoreDispatch();
  const unsentCount = useStoreSelector(selectUnsentWriteCount);
  return (
    <ConfirmDialog
      icon="log-out-outline"
      title="Sign out?"
      message={
        unsentCount > 0
          ? `This phone has ${formatCount(unsentCount, 'unsent change')}. If you sign out now, your account stays out of date until you sign in here again.`
          : 'Alerts stop on this phone. Your follows stay in your account.'
      }
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}
    />
  );
}

function DeleteAccountDialog({ onClose }: DialogProps) {
  const dispatch = useStoreDispatch();
  const [isBusy, setIsBusy] = useState(false);

  function confirmDeletion() {
    setIsBusy(true);
    dispatch(deleteAccount()).finally(onClose);
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title="Delete your account?"
      message="Your follows, saved films, alerts and settings are erased for good. A Pro subscription is not cancelled by this: cancel it separately in your app store."
      confirmLabel="Delete account"
      isBusy={isBusy}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

export function AccountSection({ email }: { email: string | null }) {
  const dispatch = useStoreDispatch();
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <Section title="Account">
      <DetailRow
        icon="person-circle-outline"
        label={email ?? 'Signed in with Apple'}
      />
      <LinkRow
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setDialog('signOut')}
      />
      {isSessionExpired ? (
        <LinkRow
          icon="log-in-outline"
          label="Sign in again"
          note="To change settings or delete your account"
          onPress={() => dispatch(cacheBrowsingChanged(false))}
        />
      ) : (
        <LinkRow
          icon="trash-outline"
          color="accentText"
          label="Delete account"
          onPress={() => setDialog('delete')}
        />
      )}
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </Section>
  );
}
