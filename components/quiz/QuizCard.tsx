// The quiz's card on Home.
import { questionsADay } from '@middlewater/core/quiz';
import { router } from 'expo-router';

import { useToday } from '@/components/data/useToday';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

import { useRound } from './useRound';

function standing(score: number | undefined, answered = 0) {
  if (score !== undefined) return `Done: ${score} of ${questionsADay}. Look back, or practise.`;
  if (answered > 0) return `${answered} of ${questionsADay} answered. Carry on when you like.`;
  return 'Five everyday situations.';
}

export function QuizCard() {
  const { round, scored } = useRound(useToday());
  return (
    <RowGroup>
      <Row
        icon={scored ? 'checkmark-circle-outline' : 'bulb-outline'}
        accent="clay"
        title="Today's quiz"
        subtitle={standing(scored?.score, round?.answers.length)}
        onPress={() => router.push('/quiz')}
      />
    </RowGroup>
  );
}
