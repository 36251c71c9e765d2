// A browser's stand-in for the system's time picker.
import { ThemeContext, useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import type { TimePickerProps } from '@/types/reminders';
import { use } from 'react';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme: use(ThemeContext),
        font: `${typography.lead.fontSize}px ${typography.lead.fontFamily}`,
        color: colors.text,
        background: colors.card,
        padding: space.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
      }}
    />
  );
}
