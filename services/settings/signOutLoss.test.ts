import { expect, it } from 'vitest';

import { draftName } from '@/services/diary/drafts';
import { lockSettingName } from '@/services/lock/appLock';
import { createLocalValues } from '@/services/records/localValues';

import { countDrafts, describeLoss } from './signOutLoss';

it('counts cards, tickets and each unfinished practice as drafts, and no preference', () => {
  const halfDone = { position: 2, written: {}, note: '' };
  const local = createLocalValues(undefined, {
    [lockSettingName]: true,
    [draftName('2024-05-15')]: {},
    'ticket-draft': 'Hello',
    'unfinished-practices': { stop: halfDone, give: halfDone },
  });
  expect(describeLoss(1, countDrafts(local))).toBe(
    'Signing out now would lose 1 change that has not synced and 4 unsaved drafts.',
  );
  expect(describeLoss(0, 0)).toBeNull();
});
