import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import type { Plan, PurchaseResult } from '@/services/types';

import { createSystemUi } from '../../overlay/systemUi';
import { SystemUiOverlay } from '../../overlay/SystemUiOverlay';
import { createFakeBilling } from '../fakeBilling';

const { systemUi, store } = createSystemUi();
const billing = createFakeBilling(systemUi);

async function purchasePlan(plan: Plan, buttonName = 'Complete purchase'): Promise<PurchaseResult> {
  const result = billing.purchase(plan);
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T23:00:00Z') });
  await AsyncStorage.clear();
  render(<SystemUiOverlay store={store} />, { wrapper: PaperProvider });
});

it('offers a 7-day trial on both plans before the first purchase', async () => {
  expect(await billing.getProducts()).toEqual([
    { plan: 'monthly', displayPrice: '$2.99', trialDayCount: 7 },
    { plan: 'annual', displayPrice: '$19.99', trialDayCount: 7 },
  ]);
});

it('offers no trial after a purchase', async () => {
  await purchasePlan('monthly');

  const products = await billing.getProducts();

  expect(products.map(product => product.trialDayCount)).toEqual([null, null]);
});

it('starts the trial when the purchase is completed', async () => {
  expect(await purchasePlan('monthly')).toMatchObject({
    status: 'purchased',
    entitlement: {
      plan: 'monthly',
      inTrial: true,
      expiresAt: expect.stringMatching(/^2027-01-15/),
    },
  });
});

it('reports a cancelled purchase and stores no subscription', async () => {
  expect(await purchasePlan('monthly', 'Cancel purchase')).toEqual({ status: 'cancelled' });
  expect(await billing.restore()).toBeNull();
});

it('rejects when the payment is declined', async () => {
  await expect(purchasePlan('annual', 'Decline payment')).rejects.toThrow('declined');
});

it('restores a purchase after a restart', async () => {
  await purchasePlan('annual');

  expect(await createFakeBilling(systemUi).restore()).toMatchObject({ plan: 'annual' });
});

it.each([
  ['monthly', '2027-03-15'],
  ['annual', '2028-01-15'],
] as const)('renews the %s plan after the trial', async (plan, expectedDate) => {
  await purchasePlan(plan);

  jest.setSystemTime(new Date('2027-02-20T12:00:00Z'));

  expect(await billing.getEntitlement()).toMatchObject({
    inTrial: false,
    expiresAt: expect.stringContaining(expectedDate),
  });
});

it.each([
  ['getProducts', () => billing.getProducts()],
  ['purchase', () => billing.purchase('monthly')],
  ['restore', () => billing.restore()],
  ['getEntitlement', () => billing.getEntitlement()],
])('rejects %s while the device is offline', async (_methodName, callMethod) => {
  jest.mocked(NetInfo.fetch).mockResolvedValueOnce({
    type: NetInfoStateType.none,
    isConnected: false,
    isInternetReachable: false,
    details: null,
  });

  await expect(callMethod()).rejects.toThrow('offline');
});
