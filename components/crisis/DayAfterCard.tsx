// Home's one gentle question on the day after a check-in.
import { shouldAskAfter } from '@middlewater/core/dayAfter';
import { shiftDay, wallTime, type Day } from '@middlewater/core/days';
import { router } from 'expo-router';
import { useState } from 'react';

import { useClockReading } from '@/components/data/useClockReading';
import { useProfile } from '@/components/data/useProfile';
import { useRecords } from '@/components/data/useRecords';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const question = { title: 'How are things today?', text: 'Yesterday seemed hard. Any answer is okay.' };
const afterBetter = {
  title: 'Good to hear',
  text: 'A calmer day can be a good time to work on your safety plan.',
};

export function DayAfterCard() {
  const yesterday = shiftDay(useToday(), -1);
  const events = useRecords('crisis-events', { from: yesterday, to: yesterday }).map(({ data }) => data);
  const { askedAfter } = useProfile();
  const isDue = useClockReading((clock) => {
    const now = clock.now();
    return shouldAskAfter(yesterday, events, askedAfter, { now, hour: wallTime(now, clock.timeZone()).hour });
  });
  const store = useRecordStore();
  const [answer, setAnswer] = useState<{ about: Day; isBetter: boolean }>();

  function reply(isBetter: boolean) {
    setAnswer({ about: yesterday, isBetter });
    // If this can't be kept, the worst that follows is being asked again.
    store?.saveProfile({ askedAfter: yesterday }).catch(() => undefined);
  }

  function leaveFor(href: '/crisis' | '/crisis/plan') {
    router.push(href);
    reply(false);
  }

  const isAnswered = answer?.about === yesterday;
  if (isAnswered ? !answer.isBetter : !isDue) return null;
  const { title, text } = isAnswered ? afterBetter : question;
  return (
    <Card accent="blue">
      <Column gap="xs">
        <Heading takesFocus={isAnswered}>{title}</Heading>
        <Text ink="muted">{text}</Text>
      </Column>
      {isAnswered ? (
        <Button
          label="Open my safety plan"
          look="soft"
          accent="blue"
          onPress={() => leaveFor('/crisis/plan')}
        />
      ) : (
        <Inline wrap>
          <Button label="A bit better" look="soft" accent="blue" grow onPress={() => reply(true)} />
          <Button label="Still hard" look="soft" accent="blue" grow onPress={() => leaveFor('/crisis')} />
        </Inline>
      )}
      <Button label="Not now" look="quiet" accent="muted" onPress={() => reply(false)} />
    </Card>
  );
}
