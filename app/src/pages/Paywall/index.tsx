import { LIMIT_MESSAGES } from '@forereel/core';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { Backdrop } from '@/components/Backdrop';
import { Icon } from '@/components/Icon';
import { PageHeader } from '@/components/PageHeader';
import { Text } from '@/components/Text';
import type { PageProps } from '@/constants/routes';
import { palette, space } from '@/constants/theme';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { blockedFollowChanged } from '@/store/slices/overlays';
import { submitWrite } from '@/store/submitWrite';
import postersImage from '../../../assets/paywall-posters.png';
import { NotOnSale } from './NotOnSale';
import { PurchaseForm } from './PurchaseForm';

const BENEFITS = [
  { icon: 'infinite', text: 'Unlimited people, studios and films' },
  { icon: 'tv', text: 'Digital and streaming alerts' },
  { icon: 'time', text: 'Reminders at the time you choose' },
] as const;

export function PaywallPage({ navigation }: PageProps<'Paywall'>) {
  const { billing } = useServices();
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();
  const blocked = useStoreSelector(state => state.overlays.blockedFollow);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(blockedFollowChanged(null)),
      ),
    [navigation, dispatch],
  );

  function closePaywall(isPro: boolean) {
    if (isPro && blocked) {
      dispatch(submitWrite({ type: 'follow', follow: blocked.follow }));
    }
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
          accessibilityLabel=""
          contentFit="contain"
          style={styles.posters}
        />
        <View style={tw`gap-1`}>
          <Text role="heading" variant="tabTitle" style={tw`text-center`}>
            Forereel Pro
          </Text>
          <Text color="secondary" style={tw`text-center`}>
            {blocked
              ? LIMIT_MESSAGES[blocked.limit]
              : 'Follow everyone you love, from cinema to sofa.'}
            {blocked && billing && `\nGo Pro to follow ${blocked.follow.name}.`}
          </Text>
        </View>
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
        {billing ? (
          <PurchaseForm billing={billing} onFinish={closePaywall} />
        ) : (
          <NotOnSale onClose={() => closePaywall(false)} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  posters: { height: 160 },
});
