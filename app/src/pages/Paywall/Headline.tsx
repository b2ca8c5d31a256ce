import { LIMIT_MESSAGES } from '@forereel/core';
import { View } from 'react-native';
import tw from 'twrnc';
import { Text } from '@/components/Text';
import { useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { selectUnclaimedReceipt } from '@/store/entitlement';
import { selectBlockedFollows } from '@/store/slices/blockedFollows';

// Hermes has no Intl.ListFormat.
function formatList(names: string[]) {
  return [names.slice(0, -1).join(', '), names.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

function useSubtitle() {
  const { billing } = useServices();
  const blockedFollows = useStoreSelector(selectBlockedFollows);
  const unclaimedReceipt = useStoreSelector(selectUnclaimedReceipt);
  const limit = blockedFollows.at(-1)?.limit;
  if (!limit) return 'Follow everyone you love, from cinema to sofa.';

  const names = formatList(blockedFollows.map(({ follow }) => follow.name));
  if (unclaimedReceipt) return `You will follow ${names} when Pro starts.`;
  const consequence = billing
    ? `Go Pro to follow ${names}.`
    : `There is no room for ${names}.`;
  return `${LIMIT_MESSAGES[limit]}\n${consequence}`;
}

export function Headline() {
  const subtitle = useSubtitle();
  return (
    <View style={tw`gap-1`}>
      <Text role="heading" variant="tabTitle" style={tw`text-center`}>
        Forereel Pro
      </Text>
      <Text color="secondary" style={tw`text-center`}>
        {subtitle}
      </Text>
    </View>
  );
}
