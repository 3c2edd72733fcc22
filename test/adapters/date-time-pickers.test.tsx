import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogPicker, InlinePicker } from '@/adapters/editing/date-time-pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const WALL_TIME = Date.parse('2026-01-14T08:15Z');
const PICKED_DATE = new Date('2026-01-14T09:30Z');

const createProps = () => ({
  mode: 'time',
  wallTime: WALL_TIME,
  uses24HourClock: true,
  accentColor: '#17735A',
  onChange: jest.fn(),
  onClose: jest.fn(),
});
const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

beforeEach(() => jest.clearAllMocks());

it('shows wall time in UTC on iOS', () => {
  render(<InlinePicker {...createProps()} />);

  expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject({
    value: new Date(WALL_TIME),
    timeZoneName: 'UTC',
  });
});

it('reports the picked wall time on iOS', () => {
  const props = createProps();
  render(<InlinePicker {...props} />);

  screen.UNSAFE_getByType(NativePicker).props.onValueChange({}, PICKED_DATE);

  expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
});

it('opens the Android dialog once, in UTC', () => {
  render(<DialogPicker {...createProps()} />);

  screen.rerender(<DialogPicker {...createProps()} />);

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ value: new Date(WALL_TIME), timeZoneName: 'UTC', is24Hour: true }],
  ]);
});

it('reports the time that the Android dialog confirms', () => {
  const props = createProps();
  render(<DialogPicker {...props} />);

  getDialogOptions().onValueChange({}, PICKED_DATE);

  expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
  expect(props.onClose).toHaveBeenCalled();
});

it('closes without a change when the Android dialog is dismissed', () => {
  const props = createProps();
  render(<DialogPicker {...props} />);

  getDialogOptions().onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalled();
});
