// Chooses the days: a span that ends today, or any first and last day.
import { countDays, lastDays, type Day, type DayRange } from '@middlewater/core/days';
import { withEnd, type RangeEnd } from '@middlewater/core/exportRange';
import { limits } from '@middlewater/core/limits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/components/data/useToday';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Press } from '@/components/ui/Press';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { formatDay } from '@/services/wording';

import { DaySheet, endNames } from './DaySheet';

const presets = [
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: limits.exportDays, label: '1 year' },
];

function whyOtherEndMoved(before: DayRange, after: DayRange, picked: RangeEnd) {
  const other = picked === 'from' ? 'to' : 'from';
  if (after[other] === before[other]) return undefined;
  const reason =
    after.from === after.to
      ? 'The last day cannot come before the first'
      : `An export holds ${limits.exportDays} days at most`;
  return `${reason}, so the ${endNames[other].toLowerCase()} is now ${formatDay(after[other], 'full')}.`;
}

export function RangeCard({ range, onChange }: { range: DayRange; onChange: (range: DayRange) => void }) {
  const today = useToday();
  const borderColor = useColors().outline;
  const [picking, setPicking] = useState<RangeEnd>();
  const [remark, setRemark] = useState<string>();

  function choosePreset(days: number) {
    setRemark(undefined);
    onChange(lastDays(days, today));
  }
  function chooseDay(end: RangeEnd, day: Day) {
    const changed = withEnd(range, end, day);
    setPicking(undefined);
    setRemark(whyOtherEndMoved(range, changed, end));
    onChange(changed);
  }

  return (
    <Card style={styles.card}>
      <Segments
        label="Up to today"
        options={presets}
        value={range.to === today ? countDays(range) : 0}
        onChange={choosePreset}
      />
      <Inline wrap>
        {(['from', 'to'] as const).map((end) => (
          <Press
            key={end}
            aria-label={`${endNames[end]}: ${formatDay(range[end], 'dated')}`}
            onPress={() => setPicking(end)}
            style={[styles.end, { borderColor }]}
          >
            <Inline spread>
              <Text variant="caption" ink="muted">
                {endNames[end]}
              </Text>
              <Icon name="calendar-outline" size={16} />
            </Inline>
            <Text variant="strong">{formatDay(range[end], 'dated')}</Text>
          </Press>
        ))}
      </Inline>
      {!!remark && <Notice role="status" message={remark} />}
      {picking && (
        <DaySheet
          end={picking}
          range={range}
          onDay={(day) => chooseDay(picking, day)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  end: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
