// Averages in plain, tentative words. They describe, and never judge or explain.
import { differenceOf, type Average } from '@middlewater/core/trends';

interface Mood {
  label: string;
  now: Average | null;
  before: Average | null;
}

const daysForAPattern = 3;

/** Null when the difference is too small to mean much. */
function directionOf(difference: number) {
  const size = Number(Math.abs(difference).toFixed(1));
  if (size < 0.5) return null;
  return `${size < 1.5 ? 'a little ' : ''}${difference > 0 ? 'higher' : 'lower'}`;
}

function strongest(moods: readonly { label: string; mean: number }[]) {
  const [first, second] = [...moods].sort((one, other) => other.mean - one.mean);
  return first && second && directionOf(first.mean - second.mean)
    ? `${first.label} seems to have been your strongest feeling.`
    : 'No one feeling stands out from the rest.';
}

function biggestShift(moods: readonly Mood[]) {
  const [shift] = moods
    .flatMap(({ label, now, before }) => {
      const difference = differenceOf(now, before, daysForAPattern);
      return difference === null ? [] : { label, difference };
    })
    .sort((one, other) => Math.abs(other.difference) - Math.abs(one.difference));
  if (!shift) return '';
  const direction = directionOf(shift.difference);
  return direction
    ? `${shift.label} looks ${direction} than the week before.`
    : 'It looks much like the week before.';
}

export function describeWeek(moods: readonly Mood[]) {
  const known = moods.flatMap(({ label, now }) =>
    now && now.days >= daysForAPattern ? { label, ...now } : [],
  );
  if (known.length === 0) return 'It is early to see a pattern. A few more days may show one.';
  return `${strongest(known)} ${biggestShift(moods)}`.trim();
}
