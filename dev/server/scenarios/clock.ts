import { DAY_MS, HOUR_MS } from '@forereel/server/time/durations';
import { toInstant } from '@forereel/server/time/zones';
import type { DevBackend } from '../backend';
import { findOpeningDay, getLatestUser, type Scenario } from './subjects';

export function setClock(backend: DevBackend, instant: Date) {
  backend.updateState({ clockOffsetMs: instant.getTime() - Date.now() });
}

async function advanceToOpeningDay(backend: DevBackend) {
  const date = await findOpeningDay(backend);
  if (!date) throw new Error('The film has no date. Move its date first.');
  const { reminder_time, timezone } = await getLatestUser(backend);
  setClock(backend, toInstant(date, reminder_time, timezone));
}

async function advanceToNextReminder(backend: DevBackend) {
  const { user_id } = await getLatestUser(backend);
  const { fire_at } = await backend.context.db
    .selectFrom('reminders')
    .select('fire_at')
    .where('user_id', '=', user_id)
    .where('status', '=', 'pending')
    .orderBy('fire_at')
    .executeTakeFirstOrThrow(() => new Error('No reminder is pending.'));
  setClock(backend, fire_at);
}

function advanceClock(backend: DevBackend, milliseconds: number) {
  backend.updateState({
    clockOffsetMs: backend.state.clockOffsetMs + milliseconds,
  });
}

export const CLOCK_SCENARIOS: Record<string, Scenario> = {
  'Go to the next reminder': advanceToNextReminder,
  'Go to its opening day': advanceToOpeningDay,
  'Add an hour': backend => advanceClock(backend, HOUR_MS),
  'Add a day': backend => advanceClock(backend, DAY_MS),
  'Reset the clock': backend => backend.updateState({ clockOffsetMs: 0 }),
};
