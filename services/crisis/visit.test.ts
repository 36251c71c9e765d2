import { expect, test } from 'vitest';

import { offlinePhone } from '@/test/phone/offlinePhone';

import { createVisit } from './visit';

test.each([
  [['dismissed', 'okay'], 'okay'],
  [['dismissed', 'calledLine', 'okay'], 'calledLine'],
  [['dismissed', 'meditated', 'openedSkill', 'okay'], 'openedSkill'],
  [['meditated', 'dismissed'], 'meditated'],
])('the choices %j leave one event, as %s', async (choices, choice) => {
  const { store, services } = await offlinePhone();
  const visit = createVisit(services, null);
  for (const made of choices) await visit.log(store, made);
  expect(store.list('crisis-events')).toMatchObject([{ data: { choice } }]);
});
