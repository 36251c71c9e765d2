// Keeps the screen on for as long as it is mounted.
import { useKeepAwake } from 'expo-keep-awake';

export function KeepAwake() {
  // Letting go rejects where the lock was never granted, or Android has ended the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
