// The week at a glance: the grid that a person and their therapist go through together.
import { shiftDay, weekAround } from '@middlewater/core/days';
import { monday } from '@middlewater/core/months';
import { useState } from 'react';

import { useProfile } from '@/components/data/useProfile';
import { useRecords } from '@/components/data/useRecords';
import { useToday } from '@/components/data/useToday';
import { SyncNotices } from '@/components/home/SyncNotices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/services/wording';

import { ChainOffers } from '../ChainOffers';
import { PeriodStepper } from '../PeriodStepper';
import { useLoadedSince } from '../useLoadedSince';
import { TherapyDay } from './TherapyDay';
import { WeekGrid } from './WeekGrid';

export function WeekScreen() {
  const firstWeekday = useProfile().therapyWeekday ?? monday;
  const [weeksBack, setWeeksBack] = useState(0);
  const today = useToday();
  const week = weekAround(shiftDay(today, -7 * weeksBack), firstWeekday);
  const entries = useRecords('diary', week).map(({ data }) => data);
  const isLoaded = useLoadedSince(week.from);
  return (
    <Screen title="Week at a glance" subtitle="To read by yourself, or with your therapist.">
      <SyncNotices />
      <PeriodStepper
        period="week"
        reading={`Week of ${formatDay(week.from, 'dated')}`}
        isLatest={weeksBack === 0}
        onStep={(by) => setWeeksBack(weeksBack - by)}
      >
        <Text variant="heading" centred maxFontSizeMultiplier={1.4}>
          {formatDay(week.from, 'short')} –{' '}
          {formatDay(week.to, week.to.startsWith(today.slice(0, 4)) ? 'short' : 'dated')}
        </Text>
      </PeriodStepper>
      {!isLoaded && <Loading label="Opening your history…" />}
      {isLoaded && entries.length === 0 && (
        <EmptyState
          icon="grid-outline"
          title="No cards in this week"
          message="Each day that you fill in becomes a column here. The arrows lead to other weeks."
        />
      )}
      {isLoaded && entries.length > 0 && (
        <>
          <WeekGrid week={week} entries={entries} />
          <ChainOffers {...week} />
        </>
      )}
      <TherapyDay weekday={firstWeekday} />
    </Screen>
  );
}
