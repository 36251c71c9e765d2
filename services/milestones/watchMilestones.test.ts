import { eachDay, lastDays } from '@middlewater/core/days';
import { expect, it, onTestFinished, vi } from 'vitest';

import { offlinePhone, pulled } from '@/test/phone/offlinePhone';
import { entryFor } from '@/test/phone/records';

import { watchMilestones } from './watchMilestones';

const settle = () => vi.advanceTimersByTimeAsync(10_000);
const awarded = (phone) => phone.store.list('milestones').map(({ data }) => data);

async function afterAWeek(firstDownload = null) {
  const phone = await offlinePhone();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  phone.sync.state.setState({ firstDownload });
  onTestFinished(watchMilestones(phone.store, phone.sync, phone.services));
  for (const day of eachDay(lastDays(7, '2027-01-15'))) await phone.store.save('diary', day, entryFor(day));
  return phone;
}

it('awards a milestone after the save that earns it, once, and never takes it back', async () => {
  const phone = await afterAWeek();
  expect(awarded(phone)).toEqual([]);
  await settle();
  const first = awarded(phone);
  expect(first).toMatchObject([{ kind: 'streak7', achievedAt: '2027-01-15T12:00:00.000Z' }]);

  phone.time.now = () => new Date('2027-01-16T12:00:00Z');
  await phone.store.remove('diary', '2027-01-12');
  await settle();
  expect(awarded(phone)).toEqual(first);
  await phone.store.save('diary', '2027-01-12', entryFor('2027-01-12'));
  await settle();
  expect(awarded(phone)).toEqual(first);
});

it('waits out a first download, which may bring the milestone with its real date', async () => {
  const phone = await afterAWeek(0.5);
  await settle();
  expect(awarded(phone)).toEqual([]);

  const longAgo = { id: crypto.randomUUID(), kind: 'streak7', achievedAt: '2025-02-01T09:00:00.000Z' };
  await phone.store.exchange.absorb([pulled('milestones', 'streak7', longAgo)]);
  phone.sync.state.setState({ firstDownload: null });
  await settle();
  expect(awarded(phone)).toEqual([longAgo]);
});

it('tries again at the next change when the disk was full', async () => {
  const phone = await afterAWeek();
  phone.faults.diskFull = true;
  await settle();
  expect(awarded(phone)).toEqual([]);

  phone.faults.diskFull = false;
  await phone.store.saveProfile({ displayName: 'Rob' });
  await settle();
  expect(awarded(phone)).toMatchObject([{ kind: 'streak7' }]);
});
