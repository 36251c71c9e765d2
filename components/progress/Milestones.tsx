// The latest milestones and the nearest still ahead, with all of them a tap away.
import { wallTime } from '@middlewater/core/days';
import { goalsOf, isAboutStreaks } from '@middlewater/core/milestones';
import { milestoneName } from '@middlewater/core/records/kinds';
import { useDeferredValue, useState } from 'react';

import { useClockReading } from '@/components/data/useClockReading';
import { useProfile } from '@/components/data/useProfile';
import { useRecords } from '@/components/data/useRecords';
import { useSummary } from '@/components/data/useSummary';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { skills } from '@/content/skills';

import { MilestoneRow } from './MilestoneRow';

const shownAtFirst = 3;

export function Milestones() {
  // They stand below the fold, so the tab is painted without them first.
  const summary = useDeferredValue(useSummary(), null);
  const records = useRecords('milestones');
  const { hideStreak } = useProfile();
  const timeZone = useClockReading((clock) => clock.timeZone());
  const [showsAll, setShowsAll] = useState(false);
  if (!summary) return null;

  const reachedOn = new Map(
    records.map(({ key, data }) => [key, wallTime(new Date(data.achievedAt), timeZone).day]),
  );
  const all = goalsOf(summary, skills)
    .filter((goal) => !(hideStreak && isAboutStreaks(goal)))
    .map((goal) => ({
      goal,
      day: reachedOn.get(milestoneName(goal)) ?? '',
      nearness: goal.done / goal.needed,
    }));
  const reached = all.filter(({ day }) => day).sort((one, other) => other.day.localeCompare(one.day));
  const ahead = all.filter(({ day }) => !day).sort((one, other) => other.nearness - one.nearness);
  const laterStreaks = ahead.filter(({ goal }) => isAboutStreaks(goal)).slice(1);
  const next = ahead.filter((one) => !laterStreaks.includes(one));
  const few = [...reached.slice(0, shownAtFirst - 1), ...next].slice(0, shownAtFirst);

  return (
    <Section
      title="Milestones"
      hint={
        reached.length > 0
          ? `${reached.length} of ${all.length} reached, and yours to keep.`
          : 'They come in their own time.'
      }
    >
      <RowGroup>
        {(showsAll ? [...reached, ...ahead] : few).map(({ goal, day }) => (
          <MilestoneRow key={milestoneName(goal)} goal={goal} reachedOn={day} />
        ))}
        <Button
          look="quiet"
          label={showsAll ? 'Show fewer' : 'Show all milestones'}
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
        />
      </RowGroup>
    </Section>
  );
}
