import { EventEmitter } from 'node:events';
import { parseConfig } from '@forereel/server/config';
import type { PushMessage, ServerContext } from '@forereel/server/context';
import { createContext, startServer } from '@forereel/server/server';
import { startSmtpServer } from '@forereel/server/test/support/smtp';
import {
  type DevEvent,
  type DevState,
  FAKE_PUSH_TOKEN,
  type Switches,
} from '../protocol';
import {
  APPLE_CLIENT_ID,
  createFakeApple,
  createFakeReceiptVerifier,
} from './fakes';

export const DEFAULT_SWITCHES: Switches = {
  permission: 'granted',
  pushToken: 'available',
  purchase: 'succeed',
  renewal: 'renew',
  receiptCheck: 'reachable',
};

interface BackendOptions {
  host: string;
  apiPort: number;
  appUrl: string;
  clockOffsetMs?: number;
  environment: NodeJS.ProcessEnv;
}

/** Starts the real server and jobs with local mail, a movable clock and fake vendors. */
export async function startDevBackend({
  host,
  apiPort,
  appUrl,
  clockOffsetMs = 0,
  environment,
}: BackendOptions) {
  const state: DevState = {
    apiUrl: `http://${host}:${apiPort}`,
    clockOffsetMs,
    switches: DEFAULT_SWITCHES,
    storeAccount: 'default',
  };
  const events = new EventEmitter<{ change: [DevEvent] }>().setMaxListeners(0);
  const clock = { now: () => new Date(Date.now() + state.clockOffsetMs) };
  const pushes: PushMessage[] = [];
  const smtp = await startSmtpServer(() => events.emit('change', { state }));
  const apple = await createFakeApple(clock);

  const config = parseConfig({
    LOG_LEVEL: 'warn',
    OPERATOR_NAME: 'Forereel Ltd',
    OPERATOR_CONTACT: 'hello@forereel.example',
    TERMS_URL: 'https://forereel.example/terms',
    CATALOGUE_CREDIT: 'Every film and person here is invented.',
    ...environment,
    HOST: host,
    PORT: String(apiPort),
    PUBLIC_URL: state.apiUrl,
    APP_URL: `${appUrl}/`,
    CORS_ORIGINS: appUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Forereel <hello@forereel.example>',
    APPLE_CLIENT_ID,
  });
  const context: ServerContext = {
    ...createContext(config),
    clock,
    getAppleKey: apple.getKey,
    receiptVerifier: createFakeReceiptVerifier(state, clock),
    pushSender: {
      async send(messages) {
        for (const message of messages) {
          pushes.push(message);
          const isForBrowser = message.device.push_token === FAKE_PUSH_TOKEN;
          events.emit('change', {
            state,
            notification: isForBrowser ? message : undefined,
          });
        }
        return messages.map(() => 'delivered');
      },
    },
  };
  const server = await startServer(context);

  return {
    appUrl,
    api: server.api,
    context,
    state,
    events,
    pushes,
    smtp,
    apple,
    updateState(update: Partial<DevState>) {
      events.emit('change', { state: Object.assign(state, update) });
    },
    async stop() {
      await server.stop();
      await smtp.close();
    },
  };
}

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
