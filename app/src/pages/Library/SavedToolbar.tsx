import { formatCount } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useStoreSelector } from '@/hooks/useStore';
import { selectLibrary, selectSettings } from '@/store/selectors';

interface Props {
  filmCount: number;
  isStreamingOnly: boolean;
  onToggleStreaming(): void;
}

export function SavedToolbar({
  filmCount,
  isStreamingOnly,
  onToggleStreaming,
}: Props) {
  const navigation = useNavigation();
  const hasServices = useStoreSelector(state =>
    Boolean(selectSettings(state)?.services.length),
  );
  const hasOffers = useStoreSelector(
    state => selectLibrary(state).saved_offers.length > 0,
  );
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 px-4 pb-1`}>
      <Text color="muted" style={tw`grow`}>
        {formatCount(filmCount, 'film')}
      </Text>
      {(hasServices || hasOffers || isStreamingOnly) && (
        <Pill
          role="checkbox"
          aria-checked={isStreamingOnly}
          label={hasServices ? 'My services' : 'Streaming'}
          isAccented={isStreamingOnly}
          onPress={onToggleStreaming}
        />
      )}
      <Pill
        label="Import"
        aria-label="Import your watchlist"
        onPress={() => navigation.navigate('ListImport')}
      />
    </View>
  );
}
