import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/services/types';
import { connectDevConsole } from './devConsole';
import { createFakeBilling } from './fakeBilling';

/** A phone gets its real services; a browser gets fakes for those that it lacks. */
async function createServices(): Promise<Services> {
  const devConsole = await connectDevConsole();
  const services =
    Platform.OS === 'web'
      ? (await import('./browserServices')).createBrowserServices(devConsole)
      : (await import('@forereel/app/device')).createDeviceServices(
          devConsole.state.apiUrl,
        );
  return {
    ...services,
    clock: devConsole.clock,
    billing: createFakeBilling(devConsole, services.createId),
  };
}

const servicesPromise = createServices();

function DevApp() {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() =>
  createElement(Suspense, null, createElement(DevApp)),
);
