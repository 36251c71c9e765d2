// The day's score, or a practice round's beside it.
import { markAnswers, questionsADay, scoreOf } from '@middlewater/core/quiz';
import type { QuizAttempt } from '@middlewater/core/records/activity';
import type { ReactNode } from 'react';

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

interface Props {
  scored: QuizAttempt;
  practice?: Round;
  /** What to do next. */
  children: ReactNode;
}

export function ScoreCard({ scored, practice, children }: Props) {
  const score = practice ? scoreOf(practice, findQuestion) : scored.score;
  const marked = markAnswers(practice ?? scored, findQuestion);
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
      </Column>
      {children}
      {marked.length > 0 && <Review marked={marked} />}
    </Card>
  );
}
