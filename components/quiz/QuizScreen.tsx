// The daily quiz: a round of questions while one is under way, and otherwise the day's result.
import { useEffect, useEffectEvent, useState } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { useToday } from '@/components/data/useToday';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { goBack } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { findQuestion, newRound } from '@/services/quiz/play';
import { formatDay } from '@/services/wording';

import { QuestionStep } from './QuestionStep';
import { QuizHistory } from './QuizHistory';
import { ScoreCard } from './ScoreCard';
import { useRound } from './useRound';

export function QuizScreen() {
  const { crypto } = useServices();
  const userId = useSessionState(({ account }) => account?.id);
  const today = useToday();
  // An open quiz keeps its date past midnight.
  const [date, setDate] = useState(today);
  const { round, setRound, scored } = useRound(date);
  const start = useAction(async () => userId && setRound(await newRound(userId, date, crypto)));

  const question = round && findQuestion(round.questionIds[round.at] ?? '');
  const needsRound = !question && !scored;
  const startRound = useEffectEvent(() => void start.run());
  useEffect(() => {
    if (needsRound) startRound();
  }, [needsRound]);

  if (round && question) {
    const isPractice = !!scored && scored.id !== round.id;
    return <QuestionStep round={round} question={question} isPractice={isPractice} onChange={setRound} />;
  }
  if (!scored) {
    return (
      <Screen title="Daily quiz">
        {!start.problem && <Loading label="Choosing your questions…" />}
        <Problem message={start.problem}>
          <Button label="Try again" onPress={() => start.run()} />
        </Problem>
      </Screen>
    );
  }
  return (
    <Screen
      title="Daily quiz"
      subtitle={formatDay(date, 'long')}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <ScoreCard scored={scored} practice={round?.id === scored.id ? undefined : round}>
        <Problem message={start.problem} />
        {date === today ? (
          <Button look="soft" label="Practise again" busy={start.busy} onPress={() => start.run()} />
        ) : (
          <Button look="soft" label="Go to today's quiz" onPress={() => setDate(today)} />
        )}
      </ScoreCard>
      <QuizHistory />
    </Screen>
  );
}
