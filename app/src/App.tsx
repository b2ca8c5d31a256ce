import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { NoticeHost } from '@/components/NoticeHost';
import { navigationTheme, paperTheme } from '@/constants/libraryThemes';
import { contentColumnStyle, palette } from '@/constants/theme';
import { RootNavigator } from '@/router';
import { linking } from '@/router/linking';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { StoreProvider } from './StoreProvider';

SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <StoreProvider>
          {/* Outside PaperProvider, so that sheets and dialogs in its portal can navigate. */}
          <NavigationContainer theme={navigationTheme} linking={linking}>
            <PaperProvider theme={paperTheme}>
              <View style={contentColumnStyle}>
                <RootNavigator />
                <NoticeHost />
              </View>
            </PaperProvider>
          </NavigationContainer>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.ground },
});
