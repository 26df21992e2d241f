import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeDialog } from './DateTimeDialog';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('on Android', () => {
  const createDialog = onChange => (
    <DateTimeDialog mode="time" value="09:00" onChange={onChange} onClose={jest.fn()} />
  );

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });

  test('a re-render does not reopen the picker', () => {
    render(createDialog(jest.fn())).rerender(createDialog(jest.fn()));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the selected time reaches the latest onChange', () => {
    const latestOnChange = jest.fn();
    render(createDialog(jest.fn())).rerender(createDialog(latestOnChange));

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.calls[0];
    onValueChange({}, new Date('2000-01-01T17:30:00Z'));

    expect(latestOnChange).toHaveBeenCalledWith('17:30');
  });
});
