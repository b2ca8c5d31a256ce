import { getCountryName } from '@forereel/core';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { Backdrop } from '@/components/Backdrop';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconLabel } from '@/components/IconLabel';
import { getCountryOptions, OptionPicker } from '@/components/OptionPicker';
import { Text } from '@/components/Text';
import { palette } from '@/constants/theme';
import { useDeviceCountry } from '@/hooks/useDeviceCountry';
import { useStoreDispatch } from '@/hooks/useStore';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { signOut } from '@/store/signOut';

const NO_COUNTRY = { value: '', label: 'Choose a country' };

export function CountrySetupPage() {
  const deviceCountry = useDeviceCountry();
  const dispatch = useStoreDispatch();
  const [country, setCountry] = useState(deviceCountry ?? NO_COUNTRY.value);
  const { updateSettings, isSaving } = useUpdateSettings();

  // This is the stack's only page, so Android's Back would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dispatch(signOut());
        return true;
      },
    );
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <View style={tw`flex-1`}>
      <Backdrop color={palette.accent} />
      <SafeAreaView style={tw`flex-1`}>
        <IconButton
          icon="chevron-back"
          label="Back to sign-in"
          size={26}
          onPress={() => dispatch(signOut())}
          style={tw`m-1 mt-2.5 self-start`}
        />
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
            options={
              deviceCountry
                ? getCountryOptions()
                : [NO_COUNTRY, ...getCountryOptions()]
            }
            value={country}
            onChange={setCountry}
          />
          <View style={tw`px-4`}>
            <IconLabel
              icon="phone-portrait-outline"
              color="muted"
              variant="caption"
              label={
                deviceCountry
                  ? `Your phone is set to ${getCountryName(deviceCountry)}`
                  : 'Your phone is not set to a country'
              }
            />
          </View>
        </ScrollView>
        <Button
          label="Continue"
          isLoading={isSaving}
          isDisabled={country === NO_COUNTRY.value}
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
