// The crisis service's text number, for someone who can't speak out loud.
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

import { useReachOut } from './useReachOut';

export function TextLine({
  line: { number, keyword },
  onText,
}: {
  line: { number: string; keyword?: string };
  onText?: () => void;
}) {
  const { text, problem } = useReachOut(onText);
  const label = keyword ? `Text ${keyword} to ${number}` : `Text ${number}`;
  return (
    <Column gap="xs">
      <Button
        label={label}
        icon="chatbubble"
        look="soft"
        accent="blue"
        onPress={() => text(number, keyword)}
      />
      <Text variant="small" ink="muted" centred selectable>
        If talking is too much: {number}
      </Text>
      <Problem message={problem} />
    </Column>
  );
}
