// "What do I need right now?": pick a need, then one of a few skills. None of them is ever locked.
import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { moduleAccents } from '@/constants/colors';
import { needs, type Need } from '@/content/needs';
import { findSkills } from '@/content/skills';

import { SkillList } from './SkillList';
import { useMayPractise } from './useMayPractise';
import { WayToHelp } from './WayToHelp';

const mostOffered = 3;

export function NeedScreen() {
  const mayPractise = useMayPractise();
  const [chosen, setChosen] = useState<Need>();
  return (
    <Screen title="What do I need right now?" subtitle="Pick the closest. A guess is fine.">
      <RowGroup>
        {needs.map((need) => {
          const [best] = findSkills(need.skillIds);
          return (
            <Row
              key={need.title}
              icon={need.icon}
              accent={best && moduleAccents[best.module]}
              title={need.title}
              subtitle={need.subtitle}
              onPress={() => setChosen(need)}
            />
          );
        })}
      </RowGroup>
      {chosen && (
        <Sheet open title={chosen.title} onClose={() => setChosen(undefined)}>
          {chosen.offersHelp && <WayToHelp />}
          <Text ink="muted">You might try one of these.</Text>
          <SkillList skills={findSkills(chosen.skillIds).filter(mayPractise).slice(0, mostOffered)} />
        </Sheet>
      )}
    </Screen>
  );
}
