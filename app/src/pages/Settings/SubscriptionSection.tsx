import { type Entitlement, formatDate, FREE_LIMITS } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { DetailRow } from '@/components/DetailRow';
import { usePurchase } from '@/hooks/usePurchase';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectFollowCounts } from '@/store/selectors';
import { LinkRow, Section } from './rows';

export function SubscriptionSection({
  entitlement: { tier, expires_at },
}: {
  entitlement: Entitlement;
}) {
  const navigation = useNavigation();
  const locale = useDateLocale();
  const { follows } = useStoreSelector(selectFollowCounts);
  const { restorePurchases, isBusy } = usePurchase();
  const expiryDate =
    expires_at &&
    formatDate(dayjs(expires_at).format('YYYY-MM-DD'), locale, {
      weekday: false,
    });

  return (
    <Section title="Subscription">
      {tier === 'pro' ? (
        <DetailRow
          icon="star"
          color="gold"
          label="Forereel Pro"
          note={expiryDate && `Paid until ${expiryDate}`}
          value="Active"
        />
      ) : (
        <LinkRow
          icon="star-outline"
          label="Free plan"
          note={
            expiryDate
              ? `Pro ended on ${expiryDate}`
              : `${follows} of ${FREE_LIMITS.follows} follows`
          }
          value="Go Pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <LinkRow
        icon="refresh"
        label="Restore purchases"
        value={isBusy ? 'Checking…' : undefined}
        onPress={restorePurchases}
      />
    </Section>
  );
}
