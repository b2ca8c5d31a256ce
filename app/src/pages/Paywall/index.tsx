import { Image } from 'expo-image';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { Backdrop } from '@/components/Backdrop';
import { Icon } from '@/components/Icon';
import { LegalLinks } from '@/components/LegalLinks';
import { PageHeader } from '@/components/PageHeader';
import { Text } from '@/components/Text';
import type { PageProps } from '@/constants/routes';
import { palette, space } from '@/constants/theme';
import { useStoreDispatch } from '@/hooks/useStore';
import { leavePaywall } from '@/store/entitlement';
import postersImage from '../../../assets/paywall-posters.png';
import { Headline } from './Headline';
import { Offer } from './Offer';

const BENEFITS = [
  { icon: 'infinite', text: 'Unlimited people, studios and films' },
  { icon: 'tv', text: 'Digital and streaming alerts' },
  { icon: 'time', text: 'Reminders at the time you choose' },
] as const;

export function PaywallPage({ navigation }: PageProps<'Paywall'>) {
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(leavePaywall())),
    [navigation, dispatch],
  );

  function closePaywall() {
    // The user may have closed the page while the store was working.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Backdrop color={palette.accent} />
      <PageHeader isModal />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + space.lg },
        ]}
      >
        <Image
          source={postersImage}
          aria-hidden
          contentFit="contain"
          style={styles.posters}
        />
        <Headline />
        <View style={tw`gap-4 py-3`}>
          {BENEFITS.map(({ icon, text }) => (
            <View key={icon} style={tw`flex-row items-center gap-2.5`}>
              <Icon name={icon} size={18} color="accentText" />
              <Text color="secondary" style={tw`flex-1`}>
                {text}
              </Text>
            </View>
          ))}
        </View>
        <Offer onClose={closePaywall} />
        <LegalLinks />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  // Gives way to Continue on a short screen.
  posters: { flexGrow: 1, minHeight: 72, maxHeight: 160 },
});
