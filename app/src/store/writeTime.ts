import type { Thunk } from '.';
import { selectLibrary } from './selectors';

/** Returns the time by the server's clock, but after every write that this device knows of. */
export function createWriteTime(): Thunk<string> {
  return (_dispatch, getState, dependencies) => {
    const state = getState();
    const knownTimes = [
      selectLibrary(state).updated_at,
      state.outbox.at(-1)?.updatedAt,
      dependencies.lastWriteTime,
    ];
    dependencies.lastWriteTime = new Date(
      Math.max(
        dependencies.services.clock.now().getTime() +
          state.settings.clockOffsetMs,
        ...knownTimes.map(time => (time ? Date.parse(time) + 1 : 0)),
      ),
    ).toISOString();
    return dependencies.lastWriteTime;
  };
}
