// The system's time picker: a wheel in the page on iOS, and a dialog on Android.
import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { timeAsDate, timeOfDate } from '@/services/reminders/timeOfDay';
import type { TimePickerProps } from '@/types/reminders';

const isDialog = Platform.OS === 'android';

export function TimePicker({ label, value, onChange, onClose }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      accessibilityLabel={label}
      timeZoneName="UTC"
      value={timeAsDate(value)}
      onValueChange={(_, picked) => {
        if (isDialog) onClose();
        onChange(timeOfDate(picked));
      }}
      onDismiss={onClose}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center', maxWidth: '100%' } });
