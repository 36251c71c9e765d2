// Progress, in four short views. Only the one on show is built.
import { useState } from 'react';

import { SyncNotices } from '@/components/home/SyncNotices';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';

import { HelpfulSkills } from './HelpfulSkills';
import { Mastery } from './Mastery';
import { Milestones } from './Milestones';
import { QuizProgress } from './QuizProgress';
import { Snapshot } from './Snapshot';
import { Trends } from './Trends';
import { WeekStrip } from './WeekStrip';

const closingLines = {
  Overview: 'Numbers tell only part of a week.',
  Trends: 'A trend is a pattern, not a cause.',
  Skills: 'What you have practised stays yours.',
  Quiz: 'A score is only a guide to what to read next.',
};
type View = keyof typeof closingLines;
const views = (Object.keys(closingLines) as View[]).map((view) => ({ value: view, label: view }));

export function ProgressScreen() {
  const [view, setView] = useState<View>('Overview');
  const [measureId, setMeasureId] = useState<string>();
  function showTrend(id: string) {
    setMeasureId(id);
    setView('Trends');
  }

  return (
    <Screen
      kind="tab"
      title="Progress"
      subtitle="How things have been going."
      step={view}
      closingLine={closingLines[view]}
    >
      <Segments label="View" options={views} value={view} onChange={setView} />
      <SyncNotices />
      {view === 'Overview' && (
        <>
          <WeekStrip />
          <Snapshot onShowTrend={showTrend} />
          <Milestones />
        </>
      )}
      {view === 'Trends' && <Trends measureId={measureId} onPick={setMeasureId} />}
      {view === 'Skills' && (
        <>
          <Mastery />
          <HelpfulSkills />
        </>
      )}
      {view === 'Quiz' && <QuizProgress />}
    </Screen>
  );
}
