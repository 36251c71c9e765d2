// Says how full the free diary is once the limit is near, so that it never comes as a surprise.
import { limits } from '@middlewater/core/limits';

import { usePremium } from '@/components/data/usePremium';
import { useSummary } from '@/components/data/useSummary';
import { Text } from '@/components/ui/Text';
import { counted } from '@/services/wording';

const mentionedFrom = 7;

export function FreeEntriesLine() {
  const left = limits.freeEntries - (useSummary()?.entries ?? 0);
  if (usePremium() || left > mentionedFrom) return null;
  return (
    <Text variant="small" ink="muted" centred>
      {left > 0
        ? `The free diary has room for ${counted(left, 'more entry', 'more entries')}.`
        : 'The free diary is full. You can still read, change and delete every entry.'}
    </Text>
  );
}
