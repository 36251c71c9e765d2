// What follows an answer: how it went, why, and the skill behind it.
import { SkillLink } from '@/components/progress/SkillLink';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { QuizQuestion } from '@/types/quiz';

export function Explanation({ question, given }: { question: QuizQuestion; given: number }) {
  const { options, correctIndex } = question;
  const isRight = given === correctIndex;
  const accent = isRight ? 'green' : 'clay';
  return (
    <>
      <Card accent={accent}>
        <Inline>
          <Icon name={isRight ? 'checkmark-circle' : 'bulb-outline'} ink={accent} />
          <Heading takesFocus ink={accent}>
            {isRight ? "That's it" : 'Not quite'}
          </Heading>
        </Inline>
        <Answer label="You chose" words={options[given]} isBest={isRight} />
        {!isRight && <Answer label="The best fit" words={options[correctIndex]} isBest />}
        <Divider />
        <Text>{question.explanation}</Text>
      </Card>
      <RowGroup>
        <SkillLink skillId={question.skillId} subtitle="The skill behind this question" />
      </RowGroup>
    </>
  );
}

function Answer({ label, words, isBest }: { label: string; words?: string; isBest: boolean }) {
  return (
    <Column gap="xxs" accessible>
      <Text variant="caption" ink={isBest ? 'green' : 'muted'}>
        {label}
      </Text>
      <Text variant={isBest ? 'strong' : 'body'} ink={isBest ? 'text' : 'muted'}>
        {words}
      </Text>
    </Column>
  );
}
