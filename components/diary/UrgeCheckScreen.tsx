// The free urge check: the diary's crisis rule with no entry saved, so that a full diary never switches it off.
import { blankCard, isBlank } from '@middlewater/core/diaryAnswers';
import { router } from 'expo-router';
import { useState } from 'react';

import { openCheckIn } from '@/components/crisis/openCheckIn';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { useLeave } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { findCause } from '@/services/diary/findCause';
import { ExplainedError } from '@/services/problems';

import { MeasuresCard } from './editor/MeasuresCard';
import { UrgesCard } from './editor/UrgesCard';
import { useMeasures } from './useMeasures';

const emotionsInTheRule = ['sadness', 'anxiety', 'shame'];

export function UrgeCheckScreen() {
  const store = useRecordStore();
  const today = useToday();
  const measures = useMeasures([]);
  const [card, setCard] = useState(blankCard);
  const [isDone, setDone] = useState(false);
  const leave = useLeave();
  const check = useAction(async () => {
    if (!store || isBlank(card)) throw new ExplainedError('Rate an urge, or tap "No urges today".');
    const cause = await findCause(store, card, today, today);
    if (!cause) return setDone(true);
    // The Paywall closes too, so that leaving the check-in does not lead to an offer.
    leave(() => router.canDismiss() && router.dismissAll());
    openCheckIn({ cause, entryId: null, date: today });
  });

  if (isDone) {
    return (
      <Screen
        title="Urge check"
        step="done"
        footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}
      >
        <Card accent="blue">
          <Heading takesFocus>Thank you for checking</Heading>
          <Text>
            You know today better than any rating does. If it feels like too much, now or later, help is here
            and always free.
          </Text>
          <Button
            label="See what can help"
            look="soft"
            accent="blue"
            onPress={() => router.push('/crisis')}
          />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title="Urge check"
      subtitle="Always free. Your ratings aren't saved to the diary."
      footer={
        <>
          <Problem message={check.problem} />
          <Button label="Check in" busy={check.busy} onPress={() => check.run()} />
        </>
      }
    >
      <UrgesCard measures={measures} card={card} onChange={setCard} />
      <MeasuresCard
        group="emotion"
        measures={measures.filter(({ id }) => emotionsInTheRule.includes(id))}
        card={card}
        onChange={setCard}
      />
    </Screen>
  );
}
