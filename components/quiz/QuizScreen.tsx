// The daily quiz: a round of questions while one is under way, and otherwise the day's result.
import { useEffect, useEffectEvent, useState } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { useToday } from '@/components/data/useToday';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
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
  const next =
    date === today ? (
      <Button label={scored ? 'Practise again' : 'Try again'} busy={start.busy} onPress={() => start.run()} />
    ) : (
      <Button label="Go to today's quiz" onPress={() => setDate(today)} />
    );
  return (
    <Screen
      title="Daily quiz"
      subtitle={scored && formatDay(date, 'long')}
      footer={(scored || start.problem) && next}
    >
      <Problem message={start.problem} />
      {scored && <ScoreCard scored={scored} practice={round?.id === scored.id ? undefined : round} />}
      {scored && <QuizHistory />}
      {!scored && !start.problem && <Loading label="Choosing your questions…" />}
    </Screen>
  );
}
