// Skill Detail. Of a locked skill it shows only the person's own work, and with none it gives way to the Paywall.
import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { useSummary } from '@/components/data/useSummary';
import { useDrafts } from '@/components/practice/useDrafts';
import { paywallFor } from '@/components/premium/useAccess';
import { Badge } from '@/components/ui/Badge';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { moduleAccents } from '@/constants/colors';
import { modules } from '@/content/modules';
import type { Skill } from '@/types/skill';

import { FavouriteButton } from './Favourites';
import { MasteryCard } from './MasteryCard';
import { PastPractices, UnfinishedPractice } from './PastPractices';
import { SkillGuide } from './SkillGuide';
import { useMayPractise } from './useMayPractise';
import { useMayRead } from './useMayRead';

export function SkillScreen({ skill }: { skill: Skill }) {
  const summary = useSummary();
  if (summary) return <Detail skill={skill} practices={summary.skills[skill.id]?.practices ?? 0} />;
  return (
    <Screen title={skill.title}>
      <Loading label="Opening your history…" />
    </Screen>
  );
}

function Detail({ skill, practices }: { skill: Skill; practices: number }) {
  const mayPractise = useMayPractise();
  const mayRead = useMayRead();
  const isUnfinished = useDrafts('practices').underWay.has(skill.id);
  const isOpen = mayPractise(skill);
  // Decided once, so that deleting a locked skill's last practice does not spring the Paywall.
  const [opens] = useState(() => mayRead(skill));
  const accent = moduleAccents[skill.module];
  const paywall = paywallFor({ type: 'skill', skill });
  if (!opens) return <Redirect href={paywall} />;

  return (
    <Screen
      title={skill.title}
      subtitle={skill.summary}
      above={<Badge label={modules[skill.module].title} icon={modules[skill.module].icon} accent={accent} />}
      action={<FavouriteButton skillId={skill.id} />}
      footer={
        isOpen ? (
          <Button
            label={isUnfinished ? 'Continue practice' : 'Start practice'}
            accent={accent}
            onPress={() => router.push(`/practice/${skill.id}`)}
          />
        ) : (
          <Button
            label="Practise with Premium"
            icon="lock-closed"
            look="soft"
            accent="violet"
            onPress={() => router.push(paywall)}
          />
        )
      }
    >
      {!isOpen && (
        <Notice
          accent="violet"
          message="Practising this skill needs Premium. What you wrote is still yours to read or delete."
        />
      )}
      <UnfinishedPractice skill={skill} showsAnswers={!isOpen} />
      <MasteryCard practices={practices} accent={accent} />
      {isOpen && <SkillGuide skill={skill} />}
      <BelowTheFold>{practices > 0 && <PastPractices skill={skill} />}</BelowTheFold>
    </Screen>
  );
}
