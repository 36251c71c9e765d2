// A seeded run of the simulation, and proof that it notices when sync is broken.
import { merge } from '@middlewater/core/records/merge';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { calls } from '@/services/api/calls';
import { createExchange } from '@/services/records/exchange';

import { startSimulatedBackend } from './backend';
import { playHistory } from './history';
import { histories } from './steps';

vi.mock('@middlewater/core/records/merge', async (original) => {
  const real = await original();
  return { ...real, merge: vi.fn(real.merge) };
});
vi.mock('@/services/records/exchange', async (original) => {
  const real = await original();
  return { ...real, createExchange: vi.fn(real.createExchange) };
});
vi.setConfig({ testTimeout: 900_000 });

let backend;
beforeAll(async () => void (backend = await startSimulatedBackend()));
afterEach(() => void vi.resetAllMocks());
afterAll(() => backend.stop());

const keepsItsPromise = fc.asyncProperty(histories, (steps) => playHistory(backend, steps));

test.each([1, 2])(
  'from seed %i, nothing is lost or back from deletion, and phones end alike',
  async (seed) => {
    await fc.assert(keepsItsPromise, { numRuns: 250, seed });
  },
);

const on = (phone, ...actions) => actions.map((action) => ({ do: action, phone, subject: 0 }));

test('a write that once failed follows straight after those that a restore put ahead of it', async () => {
  const steps = [
    ...on(2, 'save'),
    ...on(1, 'openEditor'),
    ...on(2, 'signOutAndIn'),
    ...on(1, 'sync', 'save'),
    ...on(0, 'save'),
    { do: 'carry', phone: 1, fate: 'loginPage' },
    { do: 'restore', predatesAccount: false },
  ];
  await expect(playHistory(backend, steps)).resolves.toBeUndefined();
});

test('after a restore, every tombstone of one deletion is sent again, though they share its id', async () => {
  const steps = [
    ...on(1, 'save', 'sync'),
    ...on(2, 'save', 'sync', 'remove'),
    ...on(0, 'save', 'sync'),
    ...on(2, 'sync'),
    { do: 'restore', predatesAccount: false },
  ];
  await expect(playHistory(backend, steps)).resolves.toBeUndefined();
});

describe('the simulation catches', () => {
  async function firstFault() {
    const { errorInstance } = await fc.check(keepsItsPromise, { numRuns: 200, seed: 1, endOnFailure: true });
    return errorInstance?.message;
  }

  test('a merge that drops the loser', async () => {
    const real = merge.getMockImplementation();
    merge.mockImplementation((...given) => ({ ...real(...given), loser: null }));
    expect(await firstFault()).toMatch(/^Lost/);
  });

  test('a cursor that skips a record', async () => {
    const real = calls.changes;
    vi.spyOn(calls, 'changes').mockImplementation((cursor) =>
      real(cursor && cursor.replace(/\d+$/, (version) => Number(version) + 1)),
    );
    expect(await firstFault()).toMatch(/^(Lost|Back from deletion|Phones differ)/);
  });

  test('a synced mark that covers a revision which was never sent', async () => {
    const real = createExchange.getMockImplementation();
    createExchange.mockImplementation((vault, layers, ...rest) => {
      const exchange = real(vault, layers, ...rest);
      const editsOf = (sent) =>
        layers.outbox
          .all()
          .filter(({ earlier }) => sent.has(earlier[0]))
          .map(({ write }) => write);
      return { ...exchange, markSynced: (sent) => exchange.markSynced(new Set([...sent, ...editsOf(sent)])) };
    });
    expect(await firstFault()).toMatch(/^Lost/);
  });
});
