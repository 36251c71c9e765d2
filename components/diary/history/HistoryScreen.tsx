// A day's entry beside the versions that it replaced, each of which can be restored.
import type { Day } from '@middlewater/core/days';
import { sameAnswers } from '@middlewater/core/diaryAnswers';
import type { DiaryEntry } from '@middlewater/core/records/diary';

import { useHistoryOnShow } from '@/components/data/useHistoryOnShow';
import { useRecord } from '@/components/data/useRecord';
import { WholeHistory } from '@/components/data/WholeHistory';
import { useServices } from '@/components/shell/ServicesContext';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice, Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { restoreVersion } from '@/services/diary/entries';
import { formatDay } from '@/services/wording';

import { DeleteEntry } from '../DeleteEntry';
import { useDraftedDays } from '../useDraftedDays';
import { useSaving } from '../useSaving';
import { VersionCard } from './VersionCard';

export function HistoryScreen({ date }: { date: Day }) {
  return (
    <Screen title="Entry history" subtitle={formatDay(date, 'full')}>
      <WholeHistory>
        <Versions date={date} />
      </WholeHistory>
    </Screen>
  );
}

function Versions({ date }: { date: Day }) {
  const current = useRecord('diary', date);
  const versions = useHistoryOnShow('diary', date);
  const hasDraft = useDraftedDays().includes(date);

  if (versions.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="No other versions"
        message="If two phones ever change this day, the version that gives way is kept here."
      />
    );
  }
  return (
    <>
      {hasDraft && (
        <Notice
          icon="pencil"
          accent="muted"
          message="This day also has a draft. The card shows that until you save or discard it."
        />
      )}
      {current ? (
        <VersionCard title="Current version" version={current} />
      ) : (
        <Notice message="This day's entry was deleted. Restoring a version brings it back." />
      )}
      {versions.map((version) => (
        <VersionCard key={version.id} title="Replaced version" version={version}>
          {current && sameAnswers(version.data, current.data) ? (
            <Badge label="Same as the current version" icon="checkmark" accent="green" />
          ) : (
            <Restore entry={version.data} />
          )}
        </VersionCard>
      ))}
      {!current && !hasDraft && <DeleteEntry date={date} what="history" />}
    </>
  );
}

function Restore({ entry }: { entry: DiaryEntry }) {
  const services = useServices();
  const restoring = useSaving({
    date: entry.date,
    save: (store) => restoreVersion(store, services, entry),
    toast: 'Version restored',
  });
  return (
    <>
      <Problem message={restoring.problem} />
      <Button
        label="Restore this version"
        look="soft"
        busy={restoring.busy}
        onPress={() => restoring.run()}
      />
    </>
  );
}
