import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageHeader } from '@/components/PageHeader';
import { space } from '@/constants/theme';
import { useStoreSelector } from '@/hooks/useStore';
import { selectAccount, selectSettings } from '@/store/selectors';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { CountrySection } from './CountrySection';
import { LibrarySection } from './LibrarySection';
import { PermissionBanner } from './PermissionBanner';
import { RemindersSection } from './RemindersSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsPage() {
  const insets = useSafeAreaInsets();
  const account = useStoreSelector(selectAccount);
  const settings = useStoreSelector(selectSettings);
  if (!account || !settings) return null;

  return (
    <>
      <PageHeader title="Settings" />
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xxl }}
      >
        <PermissionBanner />
        <CountrySection settings={settings} />
        <AlertsSection account={account} settings={settings} />
        <RemindersSection account={account} settings={settings} />
        <LibrarySection />
        <SubscriptionSection entitlement={account.entitlement} />
        <AccountSection email={account.user.email} />
        <AboutSection />
      </ScrollView>
    </>
  );
}
