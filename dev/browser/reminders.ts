// The fake reminders, kept across reloads. In the console, `notifications.setState({ tapped: '1' })` is a tap.
import { portableServices } from '@/services/device/portableServices';
import { createFakeReminders } from '@/test/reminders.fake';

const name = 'notifications';
const fake = createFakeReminders(portableServices.clock, JSON.parse(localStorage.getItem(name) ?? '{}'));
fake.system.subscribe((system) => localStorage.setItem(name, JSON.stringify(system)));
Object.assign(window, { [name]: fake.system });

export const { reminders } = fake;

export async function openSystemSettings() {
  if (confirm('System settings: allow notifications from Middlewater?')) {
    fake.system.setState({ permission: 'granted' });
  }
  // Coming back from Settings brings the app to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
