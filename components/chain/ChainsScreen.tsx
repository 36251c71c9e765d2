// Past chain analyses, to read or delete, and the way to a new one.
import { eachDay, lastDays, type Day } from '@middlewater/core/days';
import { router } from 'expo-router';
import { useState } from 'react';

import { useHistoryLoaded } from '@/components/data/useHistoryLoaded';
import { useRecords } from '@/components/data/useRecords';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { KeptCard } from '@/components/practice/KeptCard';
import { NewestFirst } from '@/components/practice/NewestFirst';
import { useDrafts } from '@/components/practice/useDrafts';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { chainSteps } from '@/content/chainAnalysis';
import { describePlace } from '@/services/practice/draft';
import { formatDay, formatMoment } from '@/services/wording';

import { ChainLinks } from './ChainLinks';

const openChain = (day: Day) => router.push(`/chain/${day}`);

export function ChainsScreen() {
  const store = useRecordStore();
  const chains = useRecords('chain-analyses');
  const hourCycle = useHourCycle();
  const { underWay, keep } = useDrafts('chains');
  const isEmpty = useHistoryLoaded() && chains.length + underWay.size === 0;
  return (
    <Screen title="Chain analysis" subtitle="Look back at something you acted on." footer={<NewChain />}>
      {[...underWay].map(([day, draft]) => (
        <KeptCard
          key={day}
          noun="unfinished chain analysis"
          title={formatDay(day, 'full')}
          subtitle={describePlace(draft, chainSteps)}
          warning="Its answers will go."
          onDelete={() => keep(day, null)}
        >
          <Button label="Continue" look="soft" onPress={() => openChain(day)} />
        </KeptCard>
      ))}
      {isEmpty && (
        <EmptyState
          icon="link-outline"
          title="None so far"
          message="If you act on an urge, you might come here once things have settled, to see what led up to it."
        />
      )}
      <NewestFirst items={chains}>
        {({ key, data }) => (
          <KeptCard
            key={key}
            noun="chain analysis"
            title={formatDay(data.date, 'full')}
            subtitle={`Written ${formatMoment(data.completedAt, hourCycle)}`}
            warning="Its answers will go from all your phones. Your diary card stays."
            onDelete={() => store?.remove('chain-analyses', key)}
          >
            <ChainLinks answers={data.answers} />
          </KeptCard>
        )}
      </NewestFirst>
    </Screen>
  );
}

function NewChain() {
  const [choosing, setChoosing] = useState(false);
  const days = eachDay(lastDays(14, useToday())).reverse();
  function choose(day: Day) {
    setChoosing(false);
    openChain(day);
  }
  return (
    <>
      <Button label="Look back on a day" onPress={() => setChoosing(true)} />
      <Sheet open={choosing} title="Which day?" onClose={() => setChoosing(false)}>
        <RowGroup>
          {days.map((day, daysAgo) => (
            <Row
              key={day}
              title={['Today', 'Yesterday'][daysAgo] ?? formatDay(day, 'long')}
              onPress={() => choose(day)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
