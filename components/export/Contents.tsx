// How much the chosen days hold, and what each file makes of it.
import { useSyncStatus } from '@/components/data/useSyncStatus';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { counted, formatMoment } from '@/services/wording';

const files = [
  ['document-text-outline', 'PDF', 'a summary, then one page per week'],
  ['grid-outline', 'CSV', 'one row per entry, for a spreadsheet'],
] as const;

interface Props {
  days: number;
  entries: number;
  chainAnalyses: number;
}

export function Contents(counts: Props) {
  const { problem, lastSyncedAt } = useSyncStatus();
  const hourCycle = useHourCycle();
  return (
    <Column gap="lg">
      {counts.entries > 0 ? <Entries {...counts} /> : <NoEntries {...counts} />}
      {problem && lastSyncedAt !== null && (
        <Notice
          icon="cloud-offline-outline"
          message={`Export works offline. Changes made on another phone since ${formatMoment(lastSyncedAt, hourCycle)} may be missing.`}
        />
      )}
    </Column>
  );
}

function Entries({ days, entries }: Props) {
  const tally = `${counted(entries, 'entry', 'entries')} in ${counted(days, 'day')}`;
  useAnnouncement(tally);
  return (
    <Card accent="green">
      <Text variant="heading">{tally}</Text>
      <Column gap="sm">
        {files.map(([icon, format, words]) => (
          <Inline key={format}>
            <Icon name={icon} ink="green" size={18} />
            <Text variant="small" ink="muted" fill>
              <Text variant="label">{format}:</Text> {words}
            </Text>
          </Inline>
        ))}
      </Column>
    </Card>
  );
}

function NoEntries({ chainAnalyses }: Props) {
  const title = 'No entries in these days';
  useAnnouncement(title);
  const otherwise =
    chainAnalyses > 0
      ? `tick the box below to share ${counted(chainAnalyses, 'chain analysis', 'chain analyses')}`
      : 'fill in a diary card first';
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={title}
      message={`You might choose other days, or ${otherwise}.`}
    />
  );
}
