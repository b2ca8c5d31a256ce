import tw from 'twrnc';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { NOT_ON_SALE_MESSAGE } from '@/hooks/usePurchase';

export function NotOnSale({ onClose }: { onClose(): void }) {
  return (
    <>
      <Card style={tw`mx-0 py-2`}>
        <DetailRow
          icon="hourglass-outline"
          label={NOT_ON_SALE_MESSAGE}
          note="Until it is, you can unfollow in your Library to make room."
        />
      </Card>
      <Button label="Go back" variant="secondary" onPress={onClose} />
    </>
  );
}
