// Stands where averages or a trend will be, once there is a diary card to draw them from.
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoRatings({ title }: { title: string }) {
  return (
    <EmptyState
      icon="analytics-outline"
      title={title}
      message="This fills in from your diary cards. One is enough to start."
    >
      <Button look="soft" label="Open the diary" onPress={() => router.navigate('/diary')} />
    </EmptyState>
  );
}
