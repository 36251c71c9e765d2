// A milestone: when it was reached, or how far along it is. For its first week it is marked as new.
import { lastDays, type Day } from '@middlewater/core/days';
import type { Goal } from '@middlewater/core/milestones';
import { daysInAWeek } from '@middlewater/core/trends';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/components/data/useToday';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { moduleAccents } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { modules } from '@/content/modules';
import { formatDay } from '@/services/wording';
import type { IconName } from '@/types/icon';

function lookOf({ kind, module, needed }: Goal): { title: string; icon: IconName; unit: string } {
  if (module)
    return { title: `All of ${modules[module].title}`, icon: modules[module].icon, unit: 'skills practised' };
  if (kind === 'firstMastery')
    return { title: 'A skill mastered', icon: 'ribbon-outline', unit: 'practices of one skill' };
  if (kind === 'quiz10') return { title: 'Ten quizzes', icon: 'bulb-outline', unit: 'quizzes' };
  return { title: `A ${needed}-day streak`, icon: 'footsteps-outline', unit: 'days in a row' };
}

export function MilestoneRow({ goal, reachedOn }: { goal: Goal; reachedOn?: Day }) {
  const week = lastDays(daysInAWeek, useToday());
  const { unit, ...look } = lookOf(goal);
  if (reachedOn) {
    return (
      <Row
        {...look}
        accent={goal.module && moduleAccents[goal.module]}
        subtitle={`Reached on ${formatDay(reachedOn, 'dated')}`}
      >
        {reachedOn >= week.from && <Badge icon="sparkles" label="New" accent="green" />}
      </Row>
    );
  }
  const done = Math.min(goal.done, goal.needed);
  return (
    <Row {...look} accent="muted" subtitle={`${done} of ${goal.needed} ${unit}`}>
      <View style={styles.bar}>
        <ProgressBar label={look.title} fraction={done / goal.needed} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: space.xs } });
