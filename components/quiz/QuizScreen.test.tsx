import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { renderApp } from '@/test/native/renderApp';

async function press(button) {
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(100));
}
const answer = () => press(within(screen.getByLabelText('Answers')).getAllByRole('button')[0]);

it("keeps the answers while the disk is full, then scores them on a chart that a screen reader's swipe reads", async () => {
  const phone = await renderApp('/quiz');
  for (let question = 1; question < 5; question++) {
    await answer();
    await press(screen.getByText('Next question'));
  }
  phone.faults.diskFull = true;
  await answer();
  await press(screen.getByText('See your score'));
  expect(screen.getByText(/out of space/)).toBeVisible();

  phone.faults.diskFull = false;
  await press(screen.getByText('See your score'));
  const chart = screen.getByRole('adjustable', { name: 'Score by day' });
  expect(chart).toHaveAccessibilityValue({ text: /^Fri 15 Jan: \d of 5$/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: 'Thu 14 Jan: No quiz' });
});
