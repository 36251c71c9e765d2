// Where an entry stands with the server, in words.
import type { ComponentProps } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { SyncState } from '@/services/records/types';

const looks: Record<SyncState | 'draft', ComponentProps<typeof Badge>> = {
  draft: { label: 'Unsaved draft', icon: 'pencil', accent: 'clay' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline', accent: 'blue' },
  synced: { label: 'Synced', icon: 'checkmark', accent: 'muted' },
  conflict: { label: 'Conflict', icon: 'git-compare-outline', accent: 'clay' },
  refused: { label: 'Sync refused', icon: 'alert-circle-outline', accent: 'clay' },
};

export function SyncBadge({ state }: { state: keyof typeof looks }) {
  return <Badge {...looks[state]} />;
}
