// Stands where averages or a trend will be, once there is a diary card to draw them from.
import { useToday } from '@/components/data/useToday';
import { useOpenEntry } from '@/components/diary/useOpenEntry';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoRatings({ title }: { title: string }) {
  const today = useToday();
  const openEntry = useOpenEntry();
  return (
    <EmptyState
      icon="analytics-outline"
      title={title}
      message="This fills in from your diary cards. One is enough to start."
    >
      <Button look="soft" label="Rate today's feelings" onPress={() => openEntry(today)} />
    </EmptyState>
  );
}
