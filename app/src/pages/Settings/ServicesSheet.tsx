import { getCountryName, type Settings } from '@forereel/core';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';
import tw from 'twrnc';
import { EmptyState } from '@/components/EmptyState';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { layout } from '@/constants/theme';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useGetStreamingServicesQuery } from '@/store/streamingServices';

function ServiceOptions({
  settings: { services, country },
}: {
  settings: Settings;
}) {
  const query = useGetStreamingServicesQuery();
  const { updateSettings } = useUpdateSettings();
  // Earlier picks stay on top, including those that the country does not have.
  const [initialServices] = useState(services);

  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        isError
        icon="alert-circle-outline"
        title="The services did not load"
        message={query.error.message}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (!query.data) {
    return (
      <Skeleton count={5}>
        <SkeletonBlock height={layout.touchTarget} />
      </Skeleton>
    );
  }
  const names = union(
    initialServices,
    query.data.items.map(service => service.name),
  );
  if (names.length === 0) {
    return (
      <EmptyState
        icon="play-circle-outline"
        title="No services yet"
        message={`Streaming services for ${getCountryName(country)} appear here as films arrive on them.`}
      />
    );
  }
  return (
    <>
      <OptionRow
        role="checkbox"
        label="All services"
        isChecked={services.length === 0}
        onPress={() => updateSettings({ services: [] })}
      />
      {names.map(name => (
        <OptionRow
          key={name}
          role="checkbox"
          label={name}
          isChecked={services.includes(name)}
          onPress={() => updateSettings({ services: xor(services, [name]) })}
        />
      ))}
    </>
  );
}

export function ServicesSheet({
  settings,
  onDismiss,
}: {
  settings: Settings;
  onDismiss(): void;
}) {
  return (
    <Sheet title="My services" onDismiss={onDismiss}>
      <Text color="muted" style={tw`px-4 pb-2`}>
        They come first in Where to watch and filter your saved films. With Pro,
        you hear when a film arrives on one.
      </Text>
      <ServiceOptions settings={settings} />
    </Sheet>
  );
}
