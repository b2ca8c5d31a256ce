import { formatCount, type Settings } from '@forereel/core';
import { useState } from 'react';
import { LinkRow } from './rows';
import { ServicesSheet } from './ServicesSheet';

function formatServices(services: string[]) {
  return services.length > 1
    ? formatCount(services.length, 'service')
    : (services[0] ?? 'All');
}

export function ServicesRow({ settings }: { settings: Settings }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="play-circle-outline"
        label="My services"
        value={formatServices(settings.services)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ServicesSheet
          settings={settings}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
