import type { DevState } from '../protocol';

// The browser tests serve the console under the app's own origin.
export const CONSOLE_URL = process.env.EXPO_PUBLIC_DEV_CONSOLE_URL ?? '/dev';

export async function fetchDevState(): Promise<DevState> {
  return (await fetch(`${CONSOLE_URL}/state`)).json();
}

export async function connectDevConsole() {
  const state = await fetchDevState();
  return {
    state,
    clock: { now: () => new Date(Date.now() + state.clockOffsetMs) },
  };
}

export type DevConsole = Awaited<ReturnType<typeof connectDevConsole>>;
