// Export: choose the days and what to include, then share a PDF or a CSV.
import { countDays, lastDays, type DayRange } from '@middlewater/core/days';
import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/components/data/useToday';
import { paywallFor, useAccess } from '@/components/premium/useAccess';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';

import { AwaitingHistory } from './AwaitingHistory';
import { Contents } from './Contents';
import { RangeCard } from './RangeCard';
import { ShareButtons } from './ShareButtons';
import { useExport } from './useExport';

const feature = { type: 'export' } as const;
const usualDays = 30;

export function ExportScreen() {
  return useAccess().may(feature) ? <Export /> : <Redirect href={paywallFor(feature)} />;
}

function Export() {
  const today = useToday();
  const [chosen, setChosen] = useState<DayRange>();
  // Never remembered: sharing one's own words is decided afresh each time.
  const [withNotes, setWithNotes] = useState(false);
  const [withChainAnalyses, setWithChainAnalyses] = useState(false);
  const range = chosen ?? lastDays(usualDays, today);
  const exporting = useExport({ range, withNotes, withChainAnalyses });

  return (
    <Screen
      title="Export"
      subtitle="Your diary, for your therapist or for you."
      footer={<ShareButtons {...exporting} />}
      closingLine="The file is made on this phone. Once you share it, anyone who has it can read it."
    >
      <RangeCard range={range} onChange={setChosen} />
      {exporting.isWhole ? <Contents days={countDays(range)} {...exporting.counts} /> : <AwaitingHistory />}
      <Card>
        <Toggle
          role="checkbox"
          label="Include notes"
          hint="What you wrote on each card."
          on={withNotes}
          onChange={setWithNotes}
        />
        <Divider />
        <Toggle
          role="checkbox"
          label="Include chain analyses"
          hint="In the PDF only."
          on={withChainAnalyses}
          onChange={setWithChainAnalyses}
        />
      </Card>
    </Screen>
  );
}
