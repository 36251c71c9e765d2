// One version of an entry, whole, to read.
import { isAnswered, labelWithUnit, valueText } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import type { ReactNode } from 'react';

import { useHourCycle } from '@/components/time/useHourCycle';
import { Divider } from '@/components/ui/Divider';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatMoment } from '@/services/wording';

import { CardPart } from '../editor/CardPart';
import { accentOf } from '../measureLook';
import { skillLook } from '../skillLook';
import { useMeasures } from '../useMeasures';

interface Props {
  title: string;
  version: { data: DiaryEntry; updatedAt: string };
  children?: ReactNode;
}

export function VersionCard({ title, version: { data, updatedAt }, children }: Props) {
  const answered = useMeasures([data]).filter((measure) => isAnswered(measure, data));
  const hourCycle = useHourCycle();
  return (
    <CardPart title={title} hint={`Saved ${formatMoment(updatedAt, hourCycle)}`}>
      {answered.map((measure) => (
        <Inline key={measure.id} accessible wrap spread>
          <Text>{labelWithUnit(measure)}</Text>
          <Text variant="strong" ink={accentOf(measure)}>
            {[valueText(measure, data), measure.actedIn(data) && 'acted on'].filter(Boolean).join(', ') ||
              'not acted on'}
          </Text>
        </Inline>
      ))}
      {data.skillIds.length > 0 && (
        <Text variant="small" ink="muted">
          Skills used: {data.skillIds.map((id) => skillLook(id).label).join(', ')}
        </Text>
      )}
      {!!data.note && (
        <>
          <Divider />
          <Text selectable>{data.note}</Text>
        </>
      )}
      {children}
    </CardPart>
  );
}
