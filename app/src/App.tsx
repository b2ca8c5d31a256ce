import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { NoticeSnackbar } from '@/components/NoticeSnackbar';
import { navigationTheme, paperTheme } from '@/constants/libraryThemes';
import { layout, palette } from '@/constants/theme';
import { RootNavigator } from '@/router';
import { linking } from '@/router/linking';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { StoreProvider } from './StoreProvider';

SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider>
            <PaperProvider theme={paperTheme}>
              <View style={styles.content}>
                <BottomSheetModalProvider>
                  <NavigationContainer
                    theme={navigationTheme}
                    linking={linking}
                    documentTitle={{ enabled: false }}
                  >
                    <RootNavigator />
                  </NavigationContainer>
                  <NoticeSnackbar />
                </BottomSheetModalProvider>
              </View>
            </PaperProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.ground },
  content: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth,
    overflow: 'hidden',
  },
});
