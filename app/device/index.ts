import { Share } from 'react-native';
import type { Services } from '@/services/types';
import { appleSignIn } from './appleSignIn';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import { portableServices } from './portable';
import { createPushService } from './push';
import { tokenStore } from './tokenStore';
import { TrailerPlayer } from './TrailerPlayer';

export function createDeviceServices(apiUrl: string): Services {
  return {
    ...portableServices,
    apiUrl,
    tokenStore,
    appleSignIn,
    files,
    push: createPushService(),
    crashReporter: createCrashReporter(),
    async shareLink(title, url) {
      // Android ignores Share's `url` field, so the link travels in the message.
      await Share.share({ title, message: url });
    },
    TrailerPlayer,
  };
}
