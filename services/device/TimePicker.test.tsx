import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it('passes a time of day both ways, and closes only where the picker is a dialog', () => {
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  render(<TimePicker label="Reminder time" value="21:30" onChange={onChange} onClose={onClose} />);
  const [picker] = DateTimePicker.mock.lastCall;
  expect(picker.value.toLocaleTimeString('en-GB', { timeZone: picker.timeZoneName })).toBe('21:30:00');
  picker.onValueChange({}, new Date('2020-01-02T00:05:00Z'));
  expect(onChange).toHaveBeenCalledWith('00:05');
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
