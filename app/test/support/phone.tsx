import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { App } from '@/App';
import { startSession } from '@/store/authentication';
import { loadStore } from '@/store/loadStore';
import { syncWithServer } from '@/store/sync';
import { createMockServer } from './mockServer';
import { SESSION } from './responses';
import { createTestServices } from './services';

jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});
configure({ asyncUtilTimeout: 4000 });

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** A device whose storage outlasts a restart of the app, with a mock server of its own. */
export async function createPhone(overrides = {}) {
  const server = createMockServer();
  const services = await createTestServices({
    fetch: server.fetch,
    ...overrides,
  });
  const launchApp = () => void render(<App services={services} />);
  return {
    server,
    services,
    launchApp,
    async launchSignedIn() {
      const store = await loadStore(services);
      await store.dispatch(startSession(SESSION));
      await store.dispatch(syncWithServer());
      await jest.advanceTimersByTimeAsync(100);
      launchApp();
      await advanceTime(0);
    },
    async restartApp() {
      await advanceTime(100);
      screen.unmount();
      launchApp();
      await advanceTime(0);
    },
  };
}
