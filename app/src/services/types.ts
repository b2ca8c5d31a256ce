import type { AppleSignIn, Device, Reminder } from '@forereel/core';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Unsubscribe = () => void;

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ReceivedNotification {
  /** The alert's id. */
  id: string | null;
  /** Null for a digest of several alerts. */
  filmId: string | null;
  wasTapped: boolean;
}

export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Resolves to null when the device has no push token, and rejects when the system does not answer. */
  getToken(): Promise<Device | null>;
  onTokenChange(handler: (device: Device) => void): Unsubscribe;
  revokeToken(): Promise<void>;
  /** Also reports the tapped notification that launched the app. */
  onReceive(handler: (notification: ReceivedNotification) => void): Unsubscribe;
  scheduleLocal(reminder: Reminder): Promise<void>;
  listLocalIds(): Promise<string[]>;
  cancelLocal(id: string): Promise<void>;
  cancelAllLocal(): Promise<void>;
}

export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  price: number;
  formattedPrice: string;
}

export interface Purchase {
  /** Opaque to the app. The server's ReceiptVerifier decides what it grants. */
  receipt: string;
}

export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels, and rejects when the purchase fails. */
  purchase(productId: string): Promise<Purchase | null>;
  restore(): Promise<Purchase | null>;
  /** Returns the active subscription without prompting the user. */
  getEntitlement(): Promise<Purchase | null>;
}

export interface AppleSignInService {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<AppleSignIn | null>;
  /** Apple's own button, which its review requires. */
  Button: ComponentType<{ style: StyleProp<ViewStyle>; onPress(): void }>;
}

export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface FileService {
  /** Resolves to null when the user cancels. A file over `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<ArrayBuffer | 'too_large' | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
}

type SqlParameters = (string | number)[];

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqliteDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlParameters): Promise<Row[]>;
}

export interface TrailerPlayerProps {
  url: string;
}

/** Everything an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  fetch(request: RequestInfo): Promise<Response>;
  clock: { now(): Date };
  createId(): string;
  openDatabase(): Promise<SqliteDatabase>;
  network: { subscribe(listener: (isConnected: boolean) => void): Unsubscribe };
  region: { getCountry(): string; getTimezone(): string };
  tokenStore: TokenStore;
  push: PushService;
  /** Absent until the operator supplies a store integration. */
  billing?: BillingService;
  appleSignIn: AppleSignInService;
  crashReporter: { recordError(error: Error): void };
  files: FileService;
  shareLink(title: string, url: string): Promise<void>;
  TrailerPlayer: ComponentType<TrailerPlayerProps>;
}
