// One question. Once it is answered, the explanation takes the options' place.
import { questionsADay } from '@middlewater/core/quiz';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { StepBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { keepScore } from '@/services/quiz/play';
import type { Round } from '@/services/quiz/round';
import type { QuizQuestion } from '@/types/quiz';

import { Explanation } from './Explanation';
import { Options } from './Options';

interface Props {
  round: Round;
  question: QuizQuestion;
  isPractice: boolean;
  onChange: (round: Round) => void;
}

export function QuestionStep({ round, question, isPractice, onChange }: Props) {
  const store = useRecordStore();
  const { haptics } = useServices();
  const given = round.answers[round.at];
  const isAnswered = given !== undefined;
  const isLast = round.at === questionsADay - 1;

  function answer(option: number) {
    const answered = { ...round, answers: [...round.answers, option] };
    haptics.tick();
    onChange(answered);
    // The quiz counts even if it is left here. If this fails, the next tap tries again and says why.
    if (isLast && store) keepScore(store, answered).catch(() => undefined);
  }
  const next = useAction(async () => {
    if (isLast && store) await keepScore(store, round);
    onChange({ ...round, at: round.at + 1 });
  });

  return (
    <Screen
      title={`Question ${round.at + 1} of ${questionsADay}`}
      subtitle={isPractice ? "Practice round. It won't change your score." : undefined}
      above={<StepBar step={round.at + 1} of={questionsADay} />}
      step={round.at + round.answers.length}
      footer={
        <>
          <Problem message={next.problem} />
          {/* It stays in place, so that a double tap can't land on the next question's options. */}
          <Button
            disabled={!isAnswered}
            label={isLast ? 'See your score' : 'Next question'}
            busy={next.busy}
            onPress={() => next.run()}
          />
        </>
      }
    >
      <Text variant={isAnswered ? 'small' : 'lead'} ink={isAnswered ? 'muted' : 'text'}>
        {question.scenario}
      </Text>
      {isAnswered ? (
        <Explanation question={question} given={given} />
      ) : (
        <Options options={question.options} onChoose={answer} />
      )}
    </Screen>
  );
}
