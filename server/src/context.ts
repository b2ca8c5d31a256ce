import type { Device } from '@forereel/core';
import type { JWTVerifyGetKey } from 'jose';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { AppleTokenClient } from './auth/appleTokenClient';
import type { Config } from './config';
import type { Database } from './database/connection';

export interface Clock {
  now(): Date;
}

export interface Mailer {
  send(mail: {
    to: string;
    subject: string;
    text: string;
    html: string;
  }): Promise<void>;
}

export interface PushMessage {
  /** Identical on every attempt, so that the device shows a repeat once. */
  id: string;
  device: Device;
  title: string;
  body: string;
  /** The film that a tap opens; null opens the inbox. */
  filmId: string | null;
  isSilent: boolean;
  /** A device that is offline until this time does not get the push. */
  expiresAt: Date;
}

/** `invalid_token` removes the device. Every other failure is retried. */
export type PushFailure =
  | 'invalid_token'
  | 'wrong_environment'
  | 'bad_credentials'
  | 'platform_disabled'
  | 'throttled'
  | 'provider_error'
  | 'request_refused'
  | 'gateway_timeout'
  | 'gateway_error';

export type PushResult = 'delivered' | PushFailure;

export interface PushSender {
  /** Resolves to one result per message, in order. */
  send(messages: PushMessage[]): Promise<PushResult[]>;
}

export interface VerifiedPurchase {
  /** The store's id of the subscription, unchanged by renewals. */
  sourceRef: string;
  expiresAt: Date | null;
}

export interface ReceiptVerifier {
  /**
   * Resolves to the subscription's current state, also for an old `receipt`, or to null
   * when the store rejects it. Rejects when the store cannot be reached.
   */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** Everything an entry point hands to the server. */
export interface ServerContext {
  config: Config;
  db: Database;
  pool: pg.Pool;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  getAppleKey: JWTVerifyGetKey;
  appleTokenClient?: AppleTokenClient;
  pushSender?: PushSender;
  receiptVerifier?: ReceiptVerifier;
}
