// Leads to the plan's Replaced versions: as a notice until they have been seen, and quietly afterwards.
import { router } from 'expo-router';

import { useReplacedVersions } from '@/components/data/useReplacedVersions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { counted } from '@/services/wording';

export function PlanHistoryLink({ when }: { when: 'seen' | 'unseen' }) {
  const versions = useReplacedVersions('safety-plan', 'plan');
  const state = versions.every(({ seen }) => seen) ? 'seen' : 'unseen';
  if (versions.length === 0 || state !== when) return null;
  const link = (
    <Button
      label={`Read ${counted(versions.length, 'Replaced version')}`}
      look="quiet"
      accent="blue"
      onPress={() => router.push('/safety-plan/history')}
    />
  );
  if (state === 'seen') return link;
  return (
    <Notice
      icon="git-compare-outline"
      message="This plan took the place of a different version. That one has been kept too."
    >
      {link}
    </Notice>
  );
}
