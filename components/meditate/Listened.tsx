// Minutes listened, beside a picture of the latest soundscape.
import { shiftDay } from '@middlewater/core/days';

import { useRecords } from '@/components/data/useRecords';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { counted } from '@/services/wording';

import { Scene } from './Scene';

const inMinutes = (seconds: number) => counted(Math.floor(seconds / 60), 'minute');

export function Listened() {
  const today = useToday();
  const recent = useRecords('meditation-logs', { from: shiftDay(today, -6), to: today });
  const lately = recent.reduce((total, { data }) => total + data.listenedSeconds, 0);
  const inAll = useSummary()?.listenedSeconds ?? lately;
  const [headline, detail] =
    inAll < 60
      ? ['Begin anywhere', 'Even one minute counts towards your streak.']
      : [
          `${inMinutes(inAll)} listened`,
          lately < 60 ? 'Come back whenever you like.' : `${inMinutes(lately)} in the last 7 days`,
        ];
  return (
    <Card>
      <Inline gap="lg">
        <Scene soundscape={recent.at(-1)?.data.soundscapeId ?? null} diameter={64} />
        <Column fill gap="xxs">
          <Text variant="heading" maxFontSizeMultiplier={1.6}>
            {headline}
          </Text>
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        </Column>
      </Inline>
    </Card>
  );
}
