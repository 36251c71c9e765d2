// One of the person's people, with buttons to call them and to send a text that is already written.
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/spacing';
import { readyMessage } from '@/content/checkIn';

import { useReachOut } from './useReachOut';

export function ContactLine({ name, phone }: { name: string; phone: string }) {
  const { call, text, problem } = useReachOut();
  const look = { look: 'soft', accent: 'blue', grow: true, style: styles.button } as const;
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Text variant="strong">{name}</Text>
        <Text variant="small" ink="muted" selectable>
          {phone}
        </Text>
      </Column>
      <Inline wrap>
        <Button {...look} label="Call" icon="call" aria-label={`Call ${name}`} onPress={() => call(phone)} />
        <Button
          {...look}
          label="Text"
          icon="chatbubble"
          aria-label={`Text ${name}`}
          onPress={() => text(phone, readyMessage)}
        />
      </Inline>
      <Problem message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { minHeight: size.touch } });
