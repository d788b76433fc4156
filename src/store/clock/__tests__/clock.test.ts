import { selectTimeZone } from '@/store/clock/slice';
import { launchStore, setDeviceTimeZone } from '@/testing';

it.each([null, 'GMT+1'])("uses the device's UTC offset when its zone is %s", async timeZone => {
  setDeviceTimeZone(timeZone);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

  const store = await launchStore();

  expect(selectTimeZone(store.getState())).toBe('UTC+5:30');
});
