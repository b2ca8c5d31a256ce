import type { ReactNode } from 'react';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow, type DetailRowProps } from '@/components/DetailRow';
import {
  MANAGE_SUBSCRIPTION_URL,
  UNCLAIMED_PURCHASE_ROW,
} from '@/constants/subscriptions';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { selectUnclaimedReceipt } from '@/store/entitlement';
import { selectIsPro } from '@/store/selectors';
import {
  cacheBrowsingChanged,
  selectIsSessionExpired,
} from '@/store/slices/session';
import { PurchaseForm } from './PurchaseForm';

const SUBSCRIBED_ROW = {
  icon: 'star',
  color: 'gold',
  label: 'You have Forereel Pro',
} as const;

const NOT_ON_SALE_ROW = {
  icon: 'hourglass-outline',
  label: 'Forereel Pro is not on sale yet.',
  note: 'Until it is, you can unfollow in your Library to make room.',
} as const;

interface Props {
  onClose(): void;
}

function Status({
  row,
  children,
  onClose,
}: Props & { row: DetailRowProps; children?: ReactNode }) {
  return (
    <>
      <Card style={tw`mx-0 py-2`}>
        <DetailRow {...row} />
      </Card>
      {children}
      <Button label="Go back" variant="secondary" onPress={onClose} />
    </>
  );
}

/** The plans, or the reason that none is on offer. */
export function Offer({ onClose }: Props) {
  const { billing } = useServices();
  const dispatch = useStoreDispatch();
  const openUrl = useOpenUrl();
  const isPro = useStoreSelector(selectIsPro);
  const unclaimedReceipt = useStoreSelector(selectUnclaimedReceipt);
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);

  if (isPro) {
    return (
      <Status row={SUBSCRIBED_ROW} onClose={onClose}>
        <Button
          label="Manage subscription"
          onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
        />
      </Status>
    );
  }
  if (unclaimedReceipt) {
    return <Status row={UNCLAIMED_PURCHASE_ROW} onClose={onClose} />;
  }
  if (!billing) return <Status row={NOT_ON_SALE_ROW} onClose={onClose} />;
  // Without a session the stored tier may be out of date.
  if (isSessionExpired) {
    return (
      <Button
        label="Sign in to continue"
        onPress={() => dispatch(cacheBrowsingChanged(false))}
      />
    );
  }
  return <PurchaseForm billing={billing} onFinish={onClose} />;
}
