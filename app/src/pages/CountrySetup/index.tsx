import { getCountryName } from '@forereel/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { Backdrop } from '@/components/Backdrop';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { getCountryOptions, OptionPicker } from '@/components/OptionPicker';
import { Text } from '@/components/Text';
import { palette } from '@/constants/theme';
import { useDeviceCountry } from '@/hooks/useDeviceCountry';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function CountrySetupPage() {
  const deviceCountry = useDeviceCountry();
  const [country, setCountry] = useState(deviceCountry);
  const { updateSettings, isSaving } = useUpdateSettings();

  return (
    <View style={tw`flex-1`}>
      <Backdrop color={palette.accent} />
      <SafeAreaView style={tw`flex-1`}>
        <ScrollView
          contentContainerStyle={tw`grow justify-center gap-3 px-2 py-6`}
        >
          <View style={tw`gap-3 px-4 pb-3`}>
            <Icon name="earth" size={56} color="accentText" />
            <Text role="heading" variant="tabTitle">
              Where do you watch films?
            </Text>
            <Text variant="lead" color="secondary">
              Release dates, tickets and reminders follow your country. You can
              change it in Settings.
            </Text>
          </View>
          <OptionPicker
            label="Country"
            options={getCountryOptions()}
            value={country}
            onChange={setCountry}
          />
          <View style={tw`px-4`}>
            <IconLabel
              icon="phone-portrait-outline"
              color="muted"
              variant="caption"
              label={`Your phone is set to ${getCountryName(deviceCountry)}`}
            />
          </View>
        </ScrollView>
        <Button
          label="Continue"
          isLoading={isSaving}
          onPress={() =>
            updateSettings({
              country,
              country_source: country === deviceCountry ? 'device' : 'manual',
            })
          }
          style={tw`m-6`}
        />
      </SafeAreaView>
    </View>
  );
}
