import { type Entitlement, formatDate, FREE_LIMITS } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { DetailRow } from '@/components/DetailRow';
import {
  MANAGE_SUBSCRIPTION_URL,
  UNCLAIMED_PURCHASE_ROW,
} from '@/constants/subscriptions';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { usePurchase } from '@/hooks/usePurchase';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import type { BillingService } from '@/services/types';
import { selectUnclaimedReceipt } from '@/store/entitlement';
import { selectFollowCounts } from '@/store/selectors';
import { LinkRow, Section } from './rows';

interface Props {
  entitlement: Entitlement;
}

function PlanRow({ entitlement: { tier, expires_at } }: Props) {
  const { billing } = useServices();
  const navigation = useNavigation();
  const locale = useDateLocale();
  const { follows } = useStoreSelector(selectFollowCounts);
  const unclaimedReceipt = useStoreSelector(selectUnclaimedReceipt);
  const expiryDay = expires_at && dayjs(expires_at).format('YYYY-MM-DD');
  const expiryDate =
    expiryDay && formatDate(expiryDay, locale, { weekday: false });

  if (tier === 'pro') {
    return (
      <DetailRow
        icon="star"
        color="gold"
        label="Forereel Pro"
        note={
          expiryDay &&
          (expiryDay < locale.today
            ? 'Checking your renewal with the store'
            : `Paid until ${expiryDate}`)
        }
        value="Active"
      />
    );
  }
  if (unclaimedReceipt) return <DetailRow {...UNCLAIMED_PURCHASE_ROW} />;

  const row = {
    icon: 'star-outline',
    label: 'Free plan',
    note: expiryDate
      ? `Pro ended on ${expiryDate}`
      : `${follows} of ${FREE_LIMITS.follows} follows`,
  } as const;
  return billing ? (
    <LinkRow
      {...row}
      value="Go Pro"
      onPress={() => navigation.navigate('Paywall')}
    />
  ) : (
    <DetailRow {...row} />
  );
}

function RestoreRow({ billing }: { billing: BillingService }) {
  const { restorePurchases, isBusy } = usePurchase(billing);
  return (
    <LinkRow
      icon="refresh"
      label="Restore purchases"
      value={isBusy ? 'Checking…' : undefined}
      isDisabled={isBusy}
      onPress={restorePurchases}
    />
  );
}

export function SubscriptionSection({ entitlement }: Props) {
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  // After a lapse, the store is where a failed payment is put right.
  const hasSubscribed =
    entitlement.tier === 'pro' || entitlement.expires_at !== null;

  return (
    <Section title="Subscription">
      <PlanRow entitlement={entitlement} />
      {hasSubscribed && (
        <LinkRow
          icon="card-outline"
          label="Manage subscription"
          onPress={() => openUrl(MANAGE_SUBSCRIPTION_URL)}
        />
      )}
      {billing && <RestoreRow billing={billing} />}
    </Section>
  );
}
