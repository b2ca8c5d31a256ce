import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from './device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
}

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
