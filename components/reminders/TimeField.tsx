// A time of day. A tap opens the system's picker.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { formatTime } from '@/services/wording';
import type { TimePickerProps } from '@/types/reminders';

export function TimeField(field: Omit<TimePickerProps, 'onClose'>) {
  const { TimePicker } = useServices();
  const hourCycle = useHourCycle();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Press
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[styles.field, { backgroundColor: useColors().wash.green }]}
      >
        <Icon name="time-outline" ink="green" size={20} />
        <Text variant="strong" ink="green" fill>
          Every day at {formatTime(field.value, hourCycle)}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} ink="green" size={18} />
      </Press>
      {isOpen && <TimePicker {...field} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
});
