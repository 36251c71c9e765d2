// The daily reminder, and the phone's own control for picking its time.
export type ReminderPermission = 'granted' | 'denied' | 'askable';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  /** Shows the system's question if it may still be asked. */
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces the reminder with one at this "HH:mm" each day, by the phone's clock. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Reports each tap, and the one that launched the app. The same delivery may be reported again. */
  onTap(listener: (delivery: string) => void): () => void;
}

export interface TimePickerProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange: (time: string) => void;
  /** Called where the picker is a dialog, once it has gone. */
  onClose: () => void;
}
