import type { DateTime } from 'luxon';
import type { ComponentType } from 'react';

export type Plan = 'monthly' | 'annual';

export interface Product {
  plan: Plan;
  /** The price as the store formats it, with the currency. */
  displayPrice: string;
  /** Null when the store account is not eligible for a trial. */
  trialDayCount: number | null;
}

export interface StoreEntitlement {
  plan: Plan;
  /** ISO 8601 timestamp. */
  expiresAt: string;
  inTrial: boolean;
  /** Opaque proof of purchase for the server's `ReceiptVerifier`. */
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' };

/** Every method rejects when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Rejects when the payment fails. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement | null>;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Replaces the schedule with 14 daily reminders at the local time of `firstOccurrence`, in its
   * zone. Occurrences in the past are omitted.
   */
  schedule(firstOccurrence: DateTime): Promise<void>;
  cancel(): Promise<void>;
  /** Returns a function that removes `listener`. */
  addTapListener(listener: () => void): () => void;
}

export interface TokenStorage {
  /** Rejects when the stored token is unreadable, for example after an Android restore. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface ShareService {
  shareMessage(message: string): Promise<void>;
}

/** The picker is mounted only while it is open. Times are 24-hour `HH:MM` strings. */
export interface TimePickerProps {
  time: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}

export interface Services {
  billing: Billing;
  reminders: Reminders;
  tokenStorage: TokenStorage;
  shareService: ShareService;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface AppConfig {
  apiUrl: string;
  /** A poster's URL is `${imageBaseUrl}/w500${posterPath}`. */
  imageBaseUrl: string;
}
