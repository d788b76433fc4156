import { Platform } from 'react-native';

import { AndroidTimePicker } from './AndroidTimePicker';
import { createDeviceReminders } from './deviceReminders';
import { deviceShareService } from './deviceShareService';
import { IosTimePicker } from './IosTimePicker';
import { secureTokenStorage } from './secureTokenStorage';
import type { Billing, Services } from './types';

export function createDeviceServices(billing: Billing): Services {
  return {
    billing,
    reminders: createDeviceReminders(),
    tokenStorage: secureTokenStorage,
    shareService: deviceShareService,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
