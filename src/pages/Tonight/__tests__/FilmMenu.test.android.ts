import { BackHandler, DeviceEventEmitter } from 'react-native';

import { flushPendingWork } from '@/testing';
import { openSheet, renderGuestApp } from '@/testing/screens';

it('keeps the app open when the back button is pressed on the menu', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderGuestApp();
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(exitApp).toHaveBeenCalledTimes(1);
  await openSheet('Options for Heat');

  DeviceEventEmitter.emit('hardwareBackPress');
  await flushPendingWork();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
