// Offers to look back at each of these days on which something was acted on, once things have had time to settle.
import { deservesChainAnalysis, isCalmMoment } from '@middlewater/core/chainOffer';
import { shiftDay, wallTimeOn, type DayRange } from '@middlewater/core/days';
import { router } from 'expo-router';

import { useClockReading } from '@/components/data/useClockReading';
import { useRecords } from '@/components/data/useRecords';
import { useToday } from '@/components/data/useToday';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatDay } from '@/services/wording';

export function ChainOffers(range: DayRange) {
  const today = useToday();
  const days = useRecords('diary', range).flatMap(({ key, data }) =>
    deservesChainAnalysis(data, today) ? key : [],
  );
  const done = useRecords('chain-analyses', range).map(({ data }) => data.date);
  const checkIns = useRecords('crisis-events', { from: shiftDay(today, -1), to: shiftDay(today, 1) }).map(
    ({ data }) => data,
  );
  const isCalm = useClockReading((clock) => isCalmMoment(clock.now(), wallTimeOn(clock).hour, checkIns));
  if (!isCalm || days.length === 0) return null;
  return (
    <RowGroup>
      {days.map((day) =>
        done.includes(day) ? (
          <Row
            key={day}
            icon="link-outline"
            title={`You looked back at ${formatDay(day, 'medium')}`}
            subtitle="Read what you noticed."
            onPress={() => router.push('/chains')}
          />
        ) : (
          <Row
            key={day}
            icon="link-outline"
            accent="blue"
            title={`Look back at ${formatDay(day, 'medium')}`}
            subtitle="If you feel ready, trace what led up to it, without blame."
            onPress={() => router.push(`/chain/${day}`)}
          />
        ),
      )}
    </RowGroup>
  );
}
