// The crisis service's text number, for someone who can't speak out loud.
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { textLineLabel, type HelpNumbers } from '@/services/crisis/numbers';

import { useReachOut } from './useReachOut';

export function TextLine({ line }: { line: NonNullable<HelpNumbers['textLine']> }) {
  const { text, problem } = useReachOut();
  return (
    <Column gap="xs">
      <Button
        label={textLineLabel(line)}
        icon="chatbubble"
        look="soft"
        accent="blue"
        onPress={() => text(line.number, line.keyword)}
      />
      <Text variant="small" ink="muted" centred selectable>
        If talking is too much: {line.number}
      </Text>
      <Problem message={problem} />
    </Column>
  );
}
