import { act, fireEvent, screen } from 'expo-router/testing-library';

import { newDraft } from '@/services/practice/draft';
import { phoneHolding, renderApp } from '@/test/native/renderApp';
import { practiceOn } from '@/test/phone/records';

const leftOn = (day, more) => (store) =>
  store.local.set('unfinished-practices', { describe: { ...newDraft('1', new Date(day), day), ...more } });

function practised(store) {
  const practice = practiceOn('2027-01-10', { skillId: 'describe' });
  return store.save('practices', practice.id, practice);
}

it.each([
  ['no work', '/paywall', () => {}],
  ['a saved practice', '/skill/describe', practised],
  ['an unfinished practice', '/skill/describe', leftOn('2027-01-10', { note: 'Half a thought' })],
  ['only taps, left days ago', '/paywall', leftOn('2027-01-10', { position: 1 })],
])("a locked skill's row, with %s, leads to %s", async (_, pathname, leaveWork) => {
  await renderApp('/module/mindfulness', { phone: await phoneHolding(leaveWork) });
  const row = await screen.findByText('Describe');
  await act(async () => fireEvent.press(row));
  expect(screen).toHavePathname(pathname);
});
