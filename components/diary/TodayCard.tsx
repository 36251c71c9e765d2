// Home's card for today's diary. It shows no rating, since Home is what an onlooker sees.
import { useFirstDownload } from '@/components/data/useFirstDownload';
import { useRecord } from '@/components/data/useRecord';
import { useToday } from '@/components/data/useToday';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { SyncBadge } from './SyncBadge';
import { useDraftedDays } from './useDraftedDays';
import { useOpenEntry } from './useOpenEntry';

const stages = {
  empty: {
    status: 'Not filled in yet. It takes about a minute.',
    action: "Fill in today's card",
    look: 'filled',
  },
  downloading: {
    status: 'If you filled it in on another phone, it may still be on its way.',
    action: "Fill in today's card",
    look: 'soft',
  },
  drafted: { status: 'Started, and not saved yet.', action: "Finish today's card", look: 'filled' },
  saved: { status: 'Filled in. You can add to it at any time.', action: "Edit today's card", look: 'soft' },
} as const;

export function TodayCard() {
  const today = useToday();
  const entry = useRecord('diary', today);
  const hasDraft = useDraftedDays().includes(today);
  const openEntry = useOpenEntry();
  const absent = useFirstDownload() === null ? 'empty' : 'downloading';
  const { status, action, look } = hasDraft ? stages.drafted : stages[entry ? 'saved' : absent];
  return (
    <Card accent="green">
      <Column gap="xxs">
        <Inline wrap spread>
          <Heading>{"Today's diary card"}</Heading>
          {entry && !hasDraft && <SyncBadge state={entry.syncState} />}
        </Inline>
        <Text variant="small" ink="muted">
          {status}
        </Text>
      </Column>
      <Button label={action} look={look} onPress={() => openEntry(today)} />
    </Card>
  );
}
