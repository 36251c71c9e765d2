// Chooses the weekday of therapy, on which the week starts.
import { eachDay, weekAround, weekdayOf } from '@middlewater/core/days';
import { monday } from '@middlewater/core/months';
import { useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { Choice } from '@/components/ui/Chip';
import { Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { formatDay } from '@/services/wording';

export function TherapyDay({ weekday }: { weekday: number }) {
  const store = useRecordStore();
  const [isChoosing, setChoosing] = useState(false);
  const options = eachDay(weekAround(useToday(), monday)).map((day) => ({
    value: weekdayOf(day),
    label: formatDay(day, 'weekday'),
  }));
  const choice = useAction(async (therapyWeekday: number) => {
    await store?.saveProfile({ therapyWeekday });
    setChoosing(false);
  });
  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title="Therapy day"
          subtitle={`Weeks start on ${options.find(({ value }) => value === weekday)?.label}`}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet open={isChoosing} title="Therapy day" onClose={() => setChoosing(false)}>
        <Text ink="muted">Each week starts on this day, so it runs from one session to the next.</Text>
        <Choice label="Weekday" options={options} value={weekday} onChange={choice.run} />
        <Problem message={choice.problem} />
      </Sheet>
    </>
  );
}
