// The person's tickets, newest first, each with how far it has got.
import { useState, type ComponentProps } from 'react';

import { useRecords } from '@/components/data/useRecords';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { SyncState } from '@/services/records/types';
import { formatMoment } from '@/services/wording';

const sent = { label: 'Sent', icon: 'checkmark', accent: 'green' } as const;
const badges: Record<SyncState, ComponentProps<typeof Badge>> = {
  pending: { label: 'Waiting to send', icon: 'time-outline' },
  refused: { label: 'Not sent', icon: 'alert-circle-outline', accent: 'clay' },
  synced: sent,
  conflict: sent,
};

const pageSize = 5;

export function SentTickets() {
  const tickets = useRecords('tickets');
  const hourCycle = useHourCycle();
  const [shown, setShown] = useState(pageSize);
  if (tickets.length === 0) return null;
  const newestFirst = [...tickets].sort(
    (one, other) => Date.parse(other.data.createdAt) - Date.parse(one.data.createdAt),
  );
  const isWaiting = tickets.some(({ syncState }) => syncState === 'pending');

  return (
    <Section
      title="Your messages"
      hint={isWaiting ? 'A waiting message goes by itself at the next sync.' : undefined}
    >
      {newestFirst.slice(0, shown).map(({ key, data, syncState, refusal }) => (
        <Card key={key}>
          <Inline wrap spread>
            <Text variant="small" ink="muted">
              {formatMoment(data.createdAt, hourCycle)}
            </Text>
            <Badge {...badges[syncState]} />
          </Inline>
          <Text selectable>{data.message}</Text>
          <Problem message={refusal} />
        </Card>
      ))}
      {tickets.length > shown && (
        <Button label="Show earlier messages" look="quiet" onPress={() => setShown(shown + pageSize)} />
      )}
    </Section>
  );
}
