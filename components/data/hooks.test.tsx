// The data hooks over a real session and store.
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/components/shell/ServicesContext';
import { entryFor } from '@/test/phone/records';
import { storeSignIn } from '@/test/phone/storeSignIn';
import { createTestPhone } from '@/test/phone/testPhone';

import { Concealed } from './Concealed';
import { SessionContext } from './SessionContext';
import { useLocalValue } from './useLocalValue';
import { usePremium } from './usePremium';
import { useProfile } from './useProfile';
import { useRecord } from './useRecord';
import { useRecords } from './useRecords';
import { useReplacedVersions } from './useReplacedVersions';
import { useSummary } from './useSummary';
import { useSyncStatus } from './useSyncStatus';
import { useToday } from './useToday';

const date = '2027-01-15';
const minute = 60_000;
let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${date}T23:58:00Z`) });
  phone = createTestPhone();
  phone.time.now = () => new Date();
  await storeSignIn(phone.services, { premium: true, premiumUntil: '2027-01-16T01:00:00Z' });
  await phone.launch();
  await save(date);
  phone.store.local.set('draft', 'words');
});

afterEach(async () => {
  await act(() => phone.session.stop());
  jest.useRealTimers();
});

const save = (day) => phone.store.save('diary', day, entryFor(day, 'private'));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const show = (hook, isConcealed = false) =>
  renderHook(hook, {
    wrapper: ({ children }) => (
      <ServicesContext value={phone.services}>
        <SessionContext value={phone.session}>
          <Concealed value={isConcealed}>{children}</Concealed>
        </SessionContext>
      </ServicesContext>
    ),
  }).result;

const useEverything = () => ({
  note: useRecord('diary', date)?.data.note,
  listed: useRecords('diary').length + useReplacedVersions('diary').length,
  entries: useSummary()?.entries,
  pending: useSyncStatus().pending,
  premium: usePremium(),
  draft: useLocalValue('draft')[0],
  profile: useProfile(),
});
const nothing = { listed: 0, pending: 0, premium: false, profile: {} };

test('the hooks show the account, and nothing once it has signed out', async () => {
  const shown = show(useEverything);
  expect(shown.current).toMatchObject({ note: 'private', listed: 1, entries: 1, pending: 1, draft: 'words' });
  await act(() => phone.session.signOut());
  expect(shown.current).toEqual(nothing);
});

test('concealed, they show only the crisis numbers', () => {
  const profile = { crisisLine: '988', emergencyNumber: '911' };
  expect(show(useEverything, true).current).toEqual({ ...nothing, profile });
});

test("concealed, a local value works in memory and leaves the account's own alone", () => {
  const draft = show(() => useLocalValue('draft'), true);
  act(() => draft.current[1]('typed while locked'));
  expect([draft.current[0], phone.store.local.get('draft')]).toEqual(['typed while locked', 'words']);
});

test('a list renders again only for a change within its range', async () => {
  const lengths = [];
  show(() => lengths.push(useRecords('diary', { from: '2027-01-09', to: date }).length));
  await act(() => save('2027-01-02'));
  await act(() => save('2027-01-10'));
  expect(lengths).toEqual([1, 2]);
});

test('today moves on at midnight, and follows the phone to another zone', async () => {
  const today = show(useToday);
  await wait(2 * minute - 1);
  expect(today.current).toBe(date);
  await wait(1);
  expect(today.current).toBe('2027-01-16');

  phone.time.zone = 'America/Los_Angeles';
  await act(async () => phone.comeToForeground());
  expect(today.current).toBe(date);
});

test('premium ends by itself on a phone that is offline', async () => {
  const premium = show(usePremium);
  await wait(61 * minute);
  expect(premium.current).toBe(true);
  await wait(minute);
  expect(premium.current).toBe(false);
});
