import { fireEvent, screen } from '@testing-library/react-native';
import { press, runOnPhone } from './app';
import { parseTime } from './samples';

/** Opens the time picker of the row `field` and picks `time`, a `parseTime` string. */
export async function pickTime(field, time) {
  await press(new RegExp(`^${field}, time`));
  await runOnPhone(() =>
    fireEvent(screen.getByTestId('date-time-picker'), 'change', parseTime(time)),
  );
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await runOnPhone(() => fireEvent.changeText(field, text));
}
