// What the editor says of an entry that may not have arrived, that met another phone's, or that the server refused.
import type { Day } from '@middlewater/core/days';

import { useFirstDownload } from '@/components/data/useFirstDownload';
import { useReplacedVersions } from '@/components/data/useReplacedVersions';
import { useSyncNow } from '@/components/data/useSyncNow';
import { Button } from '@/components/ui/Button';
import { Notice, Problem } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import type { Held } from '@/services/records/types';

import { openHistory } from '../useOpenEntry';

export function StillDownloading() {
  if (useFirstDownload() === null) return null;
  return (
    <Notice
      icon="cloud-download-outline"
      message="Your history is still arriving, so a card for this day may be on its way. You can write now, and neither will be lost."
    />
  );
}

export function SyncTrouble({ entry }: { entry: Held<'diary'> }) {
  const retry = useAction(useSyncNow());
  if (entry.syncState === 'refused') {
    return (
      <Problem message={`This entry is safe on this phone, but we couldn't sync it. ${entry.refusal}`}>
        <Button
          label="Try syncing again"
          look="quiet"
          accent="clay"
          busy={retry.busy}
          onPress={() => retry.run()}
        />
      </Problem>
    );
  }
  if (entry.syncState !== 'conflict') return null;
  return (
    <Notice
      icon="git-compare-outline"
      accent="clay"
      message="This day was changed on two phones. The later version stands, and the other is kept."
    >
      <Button label="See both versions" look="quiet" accent="clay" onPress={() => openHistory(entry.key)} />
    </Notice>
  );
}

export function HistoryLink({ date }: { date: Day }) {
  if (useReplacedVersions('diary', date).length === 0) return null;
  return <Button label="Entry history" icon="time-outline" look="quiet" onPress={() => openHistory(date)} />;
}
