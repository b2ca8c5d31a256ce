import { getCountryName, type Settings } from '@forereel/core';
import { useState } from 'react';
import { getCountryOptions } from '@/components/OptionPicker';
import { useDeviceCountry } from '@/hooks/useDeviceCountry';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { PickerSheet } from './PickerSheet';
import { LinkRow, Section, SwitchRow } from './rows';

export function CountrySection({ settings }: { settings: Settings }) {
  const deviceCountry = useDeviceCountry();
  const { updateSettings } = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="Region">
      <LinkRow
        icon="earth"
        label="Country"
        value={getCountryName(settings.country)}
        onPress={() => setIsPickerOpen(true)}
      />
      {deviceCountry !== null && (
        <SwitchRow
          icon="phone-portrait-outline"
          label="Use my phone’s region"
          note={`Now ${getCountryName(deviceCountry)}`}
          isOn={settings.country_source === 'device'}
          onChange={isOn =>
            updateSettings(
              isOn
                ? { country_source: 'device', country: deviceCountry }
                : { country_source: 'manual' },
            )
          }
        />
      )}
      {isPickerOpen && (
        <PickerSheet
          title="Country"
          options={getCountryOptions()}
          value={settings.country}
          onChange={country =>
            updateSettings({ country, country_source: 'manual' })
          }
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
