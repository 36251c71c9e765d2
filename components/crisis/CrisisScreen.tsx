// Crisis, and the check-in that a diary card can open. People come first, then ways to get through.
import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { Notice, Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { notMonitored } from '@/content/checkIn';
import { disclaimer } from '@/content/disclaimer';
import { promptFor } from '@/services/crisis/prompt';

import { Lifelines } from './Lifelines';
import { useOpenedCheckIn } from './openCheckIn';
import { useCrisisLog } from './useCrisisLog';

export function CrisisScreen() {
  const opened = useOpenedCheckIn();
  const choose = useCrisisLog(opened);
  // Behind the app lock there is no store, and the cause is as private as the entry.
  const checkIn = useRecordStore() && opened;
  const { isMedical, ...prompt } = promptFor(checkIn, useToday());

  function leave() {
    choose('okay');
    goBack();
  }

  return (
    <Screen
      isHelp
      {...prompt}
      closingLine={disclaimer}
      footer={<Button label="I'm okay for now" look="soft" onPress={leave} />}
    >
      <Lifelines emergencyFirst={isMedical} onReach={() => choose('calledLine')} />
      {checkIn?.saveFailed && (
        <Problem message="Your card wasn't saved. What you wrote is still there, so you can try again when you go back." />
      )}
      <Notice message={notMonitored} icon="eye-off-outline" accent="muted" />
    </Screen>
  );
}
