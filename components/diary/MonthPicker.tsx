// A year's twelve months, for reaching one far back in a few taps.
import { shiftMonth, type Month } from '@middlewater/core/months';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Inline } from '@/components/ui/Layout';
import { space } from '@/constants/spacing';
import { formatDay } from '@/services/wording';

import { PeriodStepper } from './PeriodStepper';

interface Props {
  month: Month;
  lastMonth: Month;
  onPick: (month: Month) => void;
}

export function MonthPicker({ month: chosen, lastMonth, onPick }: Props) {
  const [stepped, setJanuary] = useState<Month>();
  const january = stepped ?? `${chosen.slice(0, 4)}-01`;
  return (
    <>
      <PeriodStepper
        period="year"
        reading={january.slice(0, 4)}
        isLatest={shiftMonth(january, 12) > lastMonth}
        onStep={(by) => setJanuary(shiftMonth(january, by * 12))}
      >
        <Heading takesFocus={stepped === undefined}>{january.slice(0, 4)}</Heading>
      </PeriodStepper>
      <Inline wrap style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => shiftMonth(january, index)).map((month) => (
          <Button
            key={month}
            label={formatDay(`${month}-01`, 'shortMonth')}
            aria-label={formatDay(`${month}-01`, 'month')}
            look={month === chosen ? 'filled' : 'soft'}
            accent={month === chosen ? 'green' : 'muted'}
            disabled={month > lastMonth}
            onPress={() => onPick(month)}
            grow
            style={styles.month}
          />
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  months: { paddingHorizontal: space.md, paddingVertical: space.xs },
  month: { flexBasis: '28%', paddingHorizontal: 0 },
});
