import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { createDeviceServices } from '../deviceServices';
import { unavailableBilling } from '../unavailableBilling';

const { TimePicker } = createDeviceServices(unavailableBilling);
const dialog = jest.mocked(DateTimePickerAndroid);

function renderTimePicker() {
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();
  render(<TimePicker time="19:00" onConfirm={onConfirm} onDismiss={onDismiss} />);
  return { onConfirm, onDismiss, dialogOptions: dialog.open.mock.lastCall?.[0] };
}

beforeEach(() => jest.clearAllMocks());

it('opens the native dialog at the given time', () => {
  const { dialogOptions } = renderTimePicker();

  expect(dialogOptions).toMatchObject({
    mode: 'time',
    value: new Date('2000-01-01T19:00:00Z'),
    timeZoneName: 'UTC',
  });
});

it('confirms the selected time as HH:MM', () => {
  const { dialogOptions, onConfirm } = renderTimePicker();
  const date = new Date('2000-01-01T08:05:00Z');

  dialogOptions?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onConfirm).toHaveBeenCalledWith('08:05');
});

it('reports a dismissal', () => {
  const { dialogOptions, onDismiss } = renderTimePicker();

  dialogOptions?.onDismiss?.();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its callbacks change', () => {
  renderTimePicker();

  screen.rerender(<TimePicker time="19:00" onConfirm={jest.fn()} onDismiss={jest.fn()} />);

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  renderTimePicker();

  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('time');
});
