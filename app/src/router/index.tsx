import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from '@/constants/routes';
import { useStoreSelector } from '@/hooks/useStore';
import { AlertsPage } from '@/pages/Alerts';
import { CountrySetupPage } from '@/pages/CountrySetup';
import { CreditsPage } from '@/pages/Credits';
import { FilmPage } from '@/pages/Film';
import { ListImportPage } from '@/pages/ListImport';
import { PaywallPage } from '@/pages/Paywall';
import { ProfilePage } from '@/pages/Profile';
import { SettingsPage } from '@/pages/Settings';
import { WelcomePage } from '@/pages/Welcome';
import type { RootState } from '@/store';
import { renderPageLayout } from './pageLayout';
import { TabNavigator } from './TabNavigator';
import { usePendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<StackParams>();

function selectStage({ session, settings: { account } }: RootState) {
  if (!account || (!session.token && !session.isBrowsingCache)) return 'signIn';
  return account.has_country || !session.token ? 'main' : 'countrySetup';
}

export function RootNavigator() {
  const stage = useStoreSelector(selectStage);
  usePendingLink(stage === 'main');
  return (
    <Stack.Navigator
      screenLayout={renderPageLayout}
      screenOptions={{ headerShown: false }}
    >
      {stage === 'signIn' && (
        <Stack.Screen name="Welcome" getComponent={() => WelcomePage} />
      )}
      {stage === 'countrySetup' && (
        <Stack.Screen
          name="CountrySetup"
          getComponent={() => CountrySetupPage}
        />
      )}
      {stage === 'main' && (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen name="Film" getComponent={() => FilmPage} />
          <Stack.Screen name="Credits" getComponent={() => CreditsPage} />
          <Stack.Screen name="Person" getComponent={() => ProfilePage} />
          <Stack.Screen name="Studio" getComponent={() => ProfilePage} />
          <Stack.Screen name="Alerts" getComponent={() => AlertsPage} />
          <Stack.Screen name="Settings" getComponent={() => SettingsPage} />
          <Stack.Screen name="ListImport" getComponent={() => ListImportPage} />
          {/* A native modal would cover the snackbar on iOS. */}
          <Stack.Screen
            name="Paywall"
            getComponent={() => PaywallPage}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
