// Crisis, and the check-in that a diary card can open. People come first, then ways to get through.
import type { CrisisEvent } from '@middlewater/core/records/activity';
import { router, type Href } from 'expo-router';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { UnlockRow } from '@/components/lock/UnlockRow';
import { PlanRow } from '@/components/safetyPlan/PlanRow';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Notice, Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/components/ui/useIsTextLarge';
import { notMonitored } from '@/content/checkIn';
import { disclaimer } from '@/content/disclaimer';
import { promptFor } from '@/services/crisis/prompt';

import { CrisisSkills } from './CrisisSkills';
import { LearnLinks } from './LearnLinks';
import { Lifelines } from './Lifelines';
import { MyPeople } from './MyPeople';
import { OkayButton } from './OkayButton';
import { useOpenedCheckIn } from './openCheckIn';
import { useCrisisLog } from './useCrisisLog';
import { useHelpNumbers } from './useHelpNumbers';

export function CrisisScreen() {
  const opened = useOpenedCheckIn();
  const choose = useCrisisLog(opened);
  const numbers = useHelpNumbers();
  // Behind the app lock there is no store, and the cause is as private as the entry.
  const checkIn = useRecordStore() && opened;
  const { isMedical, title, subtitle } = promptFor(checkIn, useToday());
  // In large text the soft line and a failed save would push the call buttons out of view, so they follow them.
  const isTextLarge = useIsTextLarge();
  const unsaved = <Problem message={checkIn?.unsaved} />;

  function open(href: Href, choice: CrisisEvent['choice']) {
    router.push(href);
    choose(choice);
  }

  const footer = (
    <>
      {!isTextLarge && unsaved}
      <OkayButton followsSave={!!opened} onLeave={() => choose('okay')} />
    </>
  );

  return (
    <Screen
      isHelp
      title={title}
      subtitle={isTextLarge ? undefined : subtitle}
      closingLine={disclaimer}
      footer={footer}
    >
      <Lifelines numbers={numbers} emergencyFirst={isMedical} />
      {isTextLarge && <Text ink="muted">{subtitle}</Text>}
      {isTextLarge && unsaved}
      <Notice message={notMonitored} icon="eye-off-outline" accent="muted" />
      <RowGroup>
        <PlanRow />
        <Row
          icon="headset-outline"
          accent="blue"
          title="Crisis meditation"
          subtitle="A calm voice to follow"
          onPress={() => open('/crisis/meditation', 'meditated')}
        />
      </RowGroup>
      <UnlockRow />
      <MyPeople />
      <BelowTheFold>
        <CrisisSkills onOpen={(id) => open(`/crisis/skill/${id}`, 'openedSkill')} />
        <LearnLinks />
      </BelowTheFold>
    </Screen>
  );
}
