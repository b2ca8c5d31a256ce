import '@expo/metro-runtime';
import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/services/types';
import './browser.css';
import { createBrowserServices, startBrowserSqlite } from './browserServices';
import { connectDevConsole } from './devConsole';
import { createFakeBilling } from './fakeBilling';

/** A phone gets its real services; a browser gets fakes for those that it lacks. */
async function createServices(): Promise<Services> {
  const [devConsole] = await Promise.all([
    connectDevConsole(),
    Platform.OS === 'web' && startBrowserSqlite(),
  ]);
  const services =
    Platform.OS === 'web'
      ? createBrowserServices(devConsole)
      : (await import('@forereel/app/device')).createDeviceServices(
          devConsole.state.apiUrl,
        );
  return {
    ...services,
    clock: devConsole.clock,
    billing: createFakeBilling(devConsole, services),
  };
}

// A phone build has the font built in.
if (Platform.OS === 'web') loadAsync({ Ionicons: iconFont });

const servicesPromise = createServices();

// Not Suspense, which would hold the first screen back for 300 ms.
function DevApp() {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void servicesPromise.then(setServices), []);
  return services && createElement(App, { services });
}

registerRootComponent(DevApp);
