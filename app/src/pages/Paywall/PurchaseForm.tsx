import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePurchase } from '@/hooks/usePurchase';
import type { BillingService, Product } from '@/services/types';
import { PLAN_HEIGHT, PlanOption } from './PlanOption';

interface Props {
  billing: BillingService;
  onFinish(): void;
}

export function PurchaseForm({ billing, onFinish }: Props) {
  const { purchaseProduct, restorePurchases, isBusy } = usePurchase(billing);
  const [products, setProducts] = useState<Product[] | null>(null);
  const [period, setPeriod] = useState<Product['period']>('yearly');

  const loadProducts = useCallback(() => {
    billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing]);
  useEffect(loadProducts, [loadProducts]);

  if (!products) {
    return (
      <View style={tw`-mx-4`}>
        <Skeleton count={2}>
          <SkeletonBlock height={PLAN_HEIGHT} />
        </Skeleton>
      </View>
    );
  }

  const yearly = products.find(product => product.period === 'yearly');
  const monthly = products.find(product => product.period === 'monthly');
  if (!yearly || !monthly) {
    return (
      <>
        <ErrorText style={tw`text-center`}>
          We could not load prices from the store.
        </ErrorText>
        <Button label="Retry" onPress={loadProducts} />
      </>
    );
  }

  const selectedProduct = period === 'yearly' ? yearly : monthly;
  const savingPercent = Math.floor(
    100 * (1 - yearly.price / (12 * monthly.price)),
  );

  async function restoreSubscription() {
    if (await restorePurchases()) onFinish();
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={tw`gap-2.5 pb-1`}>
        <PlanOption
          label="Yearly"
          price={yearly.formattedPrice}
          savingPercent={savingPercent}
          isSelected={period === 'yearly'}
          onSelect={() => setPeriod('yearly')}
        />
        <PlanOption
          label="Monthly"
          price={monthly.formattedPrice}
          isSelected={period === 'monthly'}
          onSelect={() => setPeriod('monthly')}
        />
      </View>
      <View>
        <Button
          label="Continue"
          isLoading={isBusy}
          onPress={() => purchaseProduct(selectedProduct.id).then(onFinish)}
        />
        <Button
          label="Restore purchases"
          variant="text"
          isDisabled={isBusy}
          onPress={restoreSubscription}
        />
        <Text variant="caption" color="muted" style={tw`text-center`}>
          Renews {period} until you cancel in your app store.
        </Text>
      </View>
    </>
  );
}
