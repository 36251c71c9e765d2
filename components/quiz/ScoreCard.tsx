// The day's score, or a practice round's beside it.
import { questionsADay, scoreOf } from '@middlewater/core/quiz';
import type { QuizAttempt } from '@middlewater/core/records/activity';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { findQuestion } from '@/services/quiz/play';
import type { Round } from '@/services/quiz/round';

import { Review } from './Review';

function remark(score: number) {
  if (score === questionsADay) return 'You knew them all.';
  return score >= 3
    ? 'A good part of this has settled in.'
    : 'These take time. Each explanation is practice too.';
}

export function ScoreCard({ scored, practice }: { scored: QuizAttempt; practice?: Round }) {
  const { questionIds, answers } = practice ?? scored;
  const score = practice ? scoreOf(practice, findQuestion) : scored.score;
  const marked = questionIds.flatMap((id, place) => {
    const question = findQuestion(id);
    return question ? { question, isRight: answers[place] === question.correctIndex } : [];
  });
  return (
    <Card accent="green">
      <Column centred gap="sm">
        <Inline gap="xs">
          {marked.map(({ isRight }, place) => (
            <Icon
              key={place}
              name={isRight ? 'checkmark-circle' : 'ellipse-outline'}
              ink={isRight ? 'green' : 'muted'}
              size={36}
            />
          ))}
        </Inline>
        <Heading
          takesFocus
          centred
        >{`${practice ? 'In practice' : 'Your score'}: ${score} of ${questionsADay}`}</Heading>
        <Text variant="small" ink="muted" centred>
          {practice
            ? `Your score for the day stays ${scored.score} of ${questionsADay}.`
            : `${remark(score)} Another go is practice only.`}
        </Text>
        {marked.length > 0 && <Review marked={marked} />}
      </Column>
    </Card>
  );
}
