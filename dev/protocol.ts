/** The switches of the app's fake services. The first option of each is its default. */
export const SWITCH_OPTIONS = {
  permission: ['granted', 'denied'],
  pushToken: ['available', 'unavailable'],
  purchase: ['succeed', 'cancel', 'fail'],
  renewal: ['renew', 'lapse'],
  receiptCheck: ['reachable', 'unreachable'],
} as const;

export type Switches = {
  -readonly [
    Name in keyof typeof SWITCH_OPTIONS
  ]: (typeof SWITCH_OPTIONS)[Name][number];
};

export const FAKE_PUSH_TOKEN = 'forereel-fake-push-token';

export interface DevState {
  apiUrl: string;
  clockOffsetMs: number;
  switches: Switches;
  /** Who is signed in to the fake store. A test login changes it, so that each can buy Pro. */
  storeAccount: string;
}

export interface DevNotification {
  id: string;
  title: string;
  body: string;
  filmId: string | null;
}

/** A server-sent event of the dev console. */
export interface DevEvent {
  state: DevState;
  notification?: DevNotification;
}
