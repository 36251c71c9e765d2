// What VoiceOver and TalkBack are told, which a browser can't show.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, TextInput } from 'react-native';

import { hideToast, showToast } from '@/components/ui/Toast';

import { renderApp } from './renderApp';

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(() => {
  hideToast();
  jest.clearAllMocks();
});

it('says errors and toasts aloud', async () => {
  await renderApp('/delete-account');
  await press('Continue');
  await press('Delete my account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete my account');
  act(() => showToast('Saved.'));
  expect(announced()).toEqual([
    expect.stringContaining('Type the word DELETE'),
    expect.stringContaining('Check your connection'),
    'Saved.',
  ]);
});

it('says the offer of help aloud when an urge is rated high', async () => {
  await renderApp('/entry/2027-01-15');
  for (let level = 0; level <= 3; level++) {
    fireEvent(screen.getByLabelText('Self-harm'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await settle();
  }
  expect(announced()).toHaveLength(1);
  expect(screen.getByText(announced()[0])).toBeVisible();
});

it('moves to a new screen, unless a field there has the focus', async () => {
  await renderApp('/welcome', { user: null });
  await settle();
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);

  const focusedField = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  await press('Sign in with email');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);

  focusedField.mockRestore();
  await press('Go back');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(2);
});
