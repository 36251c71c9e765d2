import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { phoneHolding, renderApp } from '@/test/native/renderApp';
import { practiceOn } from '@/test/phone/records';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('keeps a stone when the practice that earned it is deleted', async () => {
  const practice = practiceOn('2027-01-10');
  const phone = await phoneHolding((store) => store.save('practices', practice.id, practice));
  await renderApp('/', { phone });
  expect(screen.getByLabelText(/Distress Tolerance, 2 stones/)).toBeVisible();

  await act(async () => router.push('/skill/stop'));
  await screen.findByText('Past practices');
  await press(/^Delete practice/);
  await press('Delete');
  expect(await screen.findByText('Mastery: New')).toBeVisible();
  await act(async () => router.back());
  expect(screen.getByLabelText(/Mindfulness, 1 stone; Distress Tolerance, 2 stones/)).toBeVisible();
});
