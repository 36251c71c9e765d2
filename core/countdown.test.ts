import fc from 'fast-check';
import { expect, it } from 'vitest';

import { elapsedMs, pauseAt, runFrom, unstarted } from './countdown';

it('counts the time spent running, however often or seldom it is read', () => {
  const stretches = fc.array(fc.record({ running: fc.boolean(), ms: fc.nat(600_000) }));
  fc.assert(
    fc.property(stretches, (all) => {
      let now = 1_000_000;
      let countdown = unstarted;
      for (const { running, ms } of all) {
        countdown = (running ? runFrom : pauseAt)(countdown, now);
        now += ms;
      }
      expect(elapsedMs(countdown, now)).toBe(
        all.reduce((sum, { running, ms }) => sum + (running ? ms : 0), 0),
      );
    }),
  );
});

it('carries on from where it was when the clock is set back', () => {
  const afterFive = runFrom(runFrom(unstarted, 100_000), 105_000);
  expect(elapsedMs(runFrom(afterFive, 0), 1000)).toBe(6000);
});
