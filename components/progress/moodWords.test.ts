import { expect, it } from 'vitest';

import { describeWeek } from './moodWords';

const mood = (label, now, before, days = 3) => ({
  label,
  now: { mean: now, days },
  before: before === null ? null : { mean: before, days: 7 },
});

it.each([
  [[mood('Joy', 5, 0, 2)], 'It is early to see a pattern. A few more days may show one.'],
  [[mood('Joy', 0, null), mood('Anger', 0, null)], 'No one feeling stands out from the rest.'],
  [
    [mood('Joy', 2, 2.4), mood('Anger', 2.3, 2)],
    'No one feeling stands out from the rest. It looks much like the week before.',
  ],
  [
    [mood('Joy', 3, 2.5), mood('Anger', 1, 1)],
    'Joy seems to have been your strongest feeling. Joy looks a little higher than the week before.',
  ],
  [
    [mood('Joy', 1, 0), mood('Anger', 2, 4)],
    'Anger seems to have been your strongest feeling. Anger looks lower than the week before.',
  ],
])('says no more than the ratings show (%#)', (moods, words) => {
  expect(describeWeek(moods)).toBe(words);
});
