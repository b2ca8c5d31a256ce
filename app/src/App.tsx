import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { NoticeSnackbar } from '@/components/NoticeSnackbar';
import { navigationTheme, paperTheme } from '@/constants/libraryThemes';
import { contentColumnStyle, palette } from '@/constants/theme';
import { RootNavigator } from '@/router';
import { linking } from '@/router/linking';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { StoreProvider } from './StoreProvider';

SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const navigationRef = useNavigationContainerRef();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <StoreProvider>
          <PaperProvider theme={paperTheme}>
            <View style={contentColumnStyle}>
              <NavigationContainer
                ref={navigationRef}
                theme={navigationTheme}
                linking={linking}
              >
                <RootNavigator />
              </NavigationContainer>
              <NoticeSnackbar navigationRef={navigationRef} />
            </View>
          </PaperProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.ground },
});
