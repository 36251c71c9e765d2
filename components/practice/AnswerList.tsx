// Answers, each under the prompt that it answered.
import type { Answer } from '@middlewater/core/records/activity';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Accent } from '@/constants/colors';

export function AnswerList({ answers, accent }: { answers: readonly Answer[]; accent: Accent }) {
  return answers.map(({ prompt, text }, index) => (
    <Column key={index} gap="xxs">
      <Text variant="label" ink={accent}>
        {prompt}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  ));
}
