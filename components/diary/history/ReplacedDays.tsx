// The way to every day that has a Replaced version, which is the only way when its entry has been deleted.
import type { Day } from '@middlewater/core/days';
import { useState } from 'react';

import { useRecord } from '@/components/data/useRecord';
import { useReplacedVersions } from '@/components/data/useReplacedVersions';
import { WholeHistory } from '@/components/data/WholeHistory';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { counted, formatDay } from '@/services/wording';

import { openHistory } from '../useOpenEntry';

const unseenBadge = <Badge label="Not seen yet" accent="clay" />;

export function ReplacedDays() {
  const versions = useReplacedVersions('diary');
  const [isOpen, setOpen] = useState(false);
  if (versions.length === 0) return null;

  const days = [...new Set(versions.map(({ key }) => key))].sort().reverse();
  const unseen = versions.flatMap(({ key, seen }) => (seen ? [] : key));
  function open(day: Day) {
    setOpen(false);
    openHistory(day);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="time-outline"
          accent="muted"
          title="Replaced versions"
          subtitle={`Two phones changed ${counted(days.length, 'card')}`}
          onPress={() => setOpen(true)}
        >
          {unseen.length > 0 && unseenBadge}
        </Row>
      </RowGroup>
      <Sheet open={isOpen} title="Replaced versions" onClose={() => setOpen(false)}>
        <WholeHistory>
          <RowGroup>
            {days.map((day) => (
              <ReplacedDay key={day} day={day} isUnseen={unseen.includes(day)} onPress={() => open(day)} />
            ))}
          </RowGroup>
        </WholeHistory>
      </Sheet>
    </>
  );
}

function ReplacedDay({ day, isUnseen, onPress }: { day: Day; isUnseen: boolean; onPress: () => void }) {
  const entry = useRecord('diary', day);
  return (
    <Row
      title={formatDay(day, 'full')}
      subtitle={entry ? undefined : 'Its entry was deleted'}
      onPress={onPress}
    >
      {isUnseen && unseenBadge}
    </Row>
  );
}
