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

const typed = (name, phone) => ({ typed: { name, phone } });

it.each([
  ['diary-field/new', { label: 'Sleep' }, 1],
  ['name-draft', 'Rob', 1],
  ['numbers-draft', { crisisLine: '116' }, 1],
  ['unfinished-chains', { '2024-05-15': { position: 0, written: { Event: 'A row' }, note: '' } }, 1],
  ['plan-drafts/people', [typed('Priya'), typed('', '555'), typed(' ', '')], 2],
  ['plan-drafts/reasons', [typed('')], 0],
  ['listening', {}, 0],
])('counts the drafts in %s', (name, value, count) => {
  expect(countDrafts(createLocalValues(undefined, { [name]: value }))).toBe(count);
});
