// The round's questions again, each with its best answer and why.
import { useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { QuizQuestion } from '@/types/quiz';

export function Review({ marked }: { marked: readonly { question: QuizQuestion; isRight: boolean }[] }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="quiet" label="Look back at the answers" onPress={() => setOpen(true)} />
      <Sheet open={open} title="The answers" onClose={() => setOpen(false)}>
        {marked.map(({ question, isRight }, place) => (
          <Card key={place}>
            {isRight ? (
              <Badge icon="checkmark" label="You knew this" accent="green" />
            ) : (
              <Badge icon="bulb-outline" label="Worth another look" accent="clay" />
            )}
            <Text>{question.scenario}</Text>
            <Text variant="strong">{question.options[question.correctIndex]}</Text>
            <Text variant="small" ink="muted">
              {question.explanation}
            </Text>
          </Card>
        ))}
        <Button look="soft" label="Back to your score" onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
