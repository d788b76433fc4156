import type { DateTime } from 'luxon';
import { TextInput } from 'react-native';

import type {
  AppConfig,
  Plan,
  Product,
  PurchaseResult,
  ReminderPermission,
  Services,
  StoreEntitlement,
  TimePickerProps,
} from '@/services/types';

import { network } from './mockApi/network';
import { API_URL } from './mockApi/route';

export const config: AppConfig = { apiUrl: API_URL, imageBaseUrl: 'https://images.test' };

const PRODUCTS: Product[] = [
  { plan: 'monthly', displayPrice: '$2.99', trialDayCount: null },
  { plan: 'annual', displayPrice: '$19.99', trialDayCount: 7 },
];

/** By default a monthly plan that expires on 8 February at 18:00 in New York. */
export function createStoreEntitlement(overrides?: Partial<StoreEntitlement>): StoreEntitlement {
  const subscription = {
    plan: 'monthly' as const,
    expiresAt: '2027-02-08T23:00:00.000Z',
    inTrial: false,
    ...overrides,
  };
  return { ...subscription, receipt: JSON.stringify(subscription) };
}

function resolveIfOnline<Value>(value: Value): Promise<Value> {
  return network.isOnline ? Promise.resolve(value) : Promise.reject(new Error('Store unreachable'));
}

function createBilling() {
  let entitlement: StoreEntitlement | null = null;
  return {
    getProducts: jest.fn(() => resolveIfOnline(PRODUCTS)),
    getEntitlement: jest.fn(() => resolveIfOnline(entitlement)),
    restore: jest.fn(() => resolveIfOnline(entitlement)),
    purchase: jest.fn(async (plan: Plan): Promise<PurchaseResult> => {
      entitlement = createStoreEntitlement({ plan, inTrial: plan === 'annual' });
      return { status: 'purchased', entitlement };
    }),
  };
}

function createReminders() {
  const tapListeners = new Set<() => void>();
  const reminders = {
    /** The prompt grants an undetermined permission, and leaves a denied one denied. */
    permission: 'undetermined' as ReminderPermission,
    /** The first scheduled reminder, such as "2027-01-08T19:00-05:00". */
    firstOccurrence: null as string | null,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.permission = reminders.permission === 'denied' ? 'denied' : 'granted';
      return reminders.permission;
    },
    async schedule(time: DateTime) {
      reminders.firstOccurrence = time.toISO({ suppressSeconds: true });
    },
    async cancel() {
      reminders.firstOccurrence = null;
    },
    addTapListener(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach(listener => listener()),
  };
  return reminders;
}

function createTokenStorage() {
  let storedToken: string | Error | null = null;
  return {
    getToken: () =>
      storedToken instanceof Error ? Promise.reject(storedToken) : Promise.resolve(storedToken),
    corruptToken() {
      storedToken = new Error('Could not decrypt the token');
    },
    async setToken(token: string) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function TimePicker({ time, onConfirm }: TimePickerProps) {
  return <TextInput aria-label="Time picker" value={time} onChangeText={onConfirm} />;
}

export function createTestServices() {
  return {
    billing: createBilling(),
    reminders: createReminders(),
    tokenStorage: createTokenStorage(),
    shareService: { shareMessage: jest.fn(() => Promise.resolve()) },
    TimePicker,
  } satisfies Services;
}

/** The services of the device under test. Their state survives a restart of the app. */
export const services = createTestServices();
