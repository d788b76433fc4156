import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { createDeviceServices } from '../deviceServices';
import { unavailableBilling } from '../unavailableBilling';

const { TimePicker } = createDeviceServices(unavailableBilling);

function renderTimePicker() {
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();
  render(<TimePicker time="19:00" onConfirm={onConfirm} onDismiss={onDismiss} />, {
    wrapper: PaperProvider,
  });
  return { onConfirm, onDismiss };
}

function selectTime(time: string): void {
  fireEvent(screen.getByTestId('time-spinner'), 'valueChange', {}, new Date(`2000-01-01T${time}Z`));
}

jest.useFakeTimers();

it('opens the spinner at the given time', () => {
  renderTimePicker();

  expect(screen.getByTestId('time-spinner').props).toMatchObject({
    value: new Date('2000-01-01T19:00:00Z'),
    timeZoneName: 'UTC',
  });
});

it('confirms the selected time as HH:MM on Done', () => {
  const { onConfirm } = renderTimePicker();
  selectTime('08:05');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('08:05');
});

it('discards the selected time on Cancel', () => {
  const { onConfirm, onDismiss } = renderTimePicker();
  selectTime('08:05');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
