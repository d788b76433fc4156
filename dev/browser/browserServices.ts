import type { Billing, Services, ShareService, TokenStorage } from '@/services/types';

import type { SystemUi } from '../overlay/systemUi';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createFakeReminders } from './fakeReminders';
import { STORAGE_KEYS } from './storageKeys';

const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.sessionToken),
  setToken: async token => localStorage.setItem(STORAGE_KEYS.sessionToken, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEYS.sessionToken),
};

function createBrowserShareService(systemUi: SystemUi): ShareService {
  return {
    shareMessage: message =>
      systemUi.showPrompt({
        title: 'Share',
        message,
        options: [{ label: 'Done', value: undefined }],
        dismissValue: undefined,
      }),
  };
}

export function createBrowserServices(billing: Billing, systemUi: SystemUi): Services {
  return {
    billing,
    reminders: createFakeReminders(systemUi),
    tokenStorage: browserTokenStorage,
    shareService: createBrowserShareService(systemUi),
    TimePicker: BrowserTimePicker,
  };
}
