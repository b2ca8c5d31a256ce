import type { CurrentFilm } from '../currentFilm';
import type { AlertDetails } from '../types';
import type { Cohort } from './cohorts';

export interface PlannedAlert {
  details: AlertDetails;
  fire_at: Date;
  expires_at: Date;
}

/** Only a catalogue change produces news; a user's own write never does. */
export type ChangeSource = 'catalogue' | 'user';

export interface PlanContext {
  cohort: Cohort;
  film: CurrentFilm;
  /** The latest queued catalogue version of the film. */
  version: number;
  source: ChangeSource;
  now: Date;
  today: string;
}
