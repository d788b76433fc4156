import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { resetClock, setDeviceTimeZone, TIME_ZONE } from './clock';
import { killApp, setDeviceRegion } from './device';
import { resetDatabase } from './mockApi/database';
import { resetNetwork } from './mockApi/network';
import { server } from './mockApi/server';
import { createTestServices, services } from './services';

export async function resetEnvironment(): Promise<void> {
  jest.clearAllMocks();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  resetClock();
  resetDatabase();
  resetNetwork();
  setDeviceRegion('US');
  setDeviceTimeZone(TIME_ZONE);
  Object.assign(services, createTestServices());
  await AsyncStorage.clear();
}

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(resetEnvironment);
afterEach(killApp);
afterAll(() => server.close());
