// A skill opened from Crisis: straight into step 1, with no typing, no account and nothing for sale.
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { moduleAccents } from '@/constants/colors';
import { answersIn, type Draft } from '@/services/practice/draft';
import { savePractice } from '@/services/practice/saving';
import type { Skill } from '@/types/skill';

import { Cautions } from './Cautions';
import { Player } from './Player';
import { Helpfulness } from './Ratings';
import { SkillAnswers } from './SkillAnswers';
import { useUnkeptDraft } from './useDraft';

const leave = () => router.dismissTo('/crisis');

export function CrisisPracticeScreen({ skill }: { skill: Skill }) {
  const canRate = !!useRecordStore();
  // A rating given before the app locked is still saved.
  const store = useSessionState((state) => state.store);
  const { clock } = useServices();
  const [draft, setDraft] = useUnkeptDraft();
  const onChange = (changes: Partial<Draft>) => setDraft({ ...draft, ...changes });
  const accent = moduleAccents[skill.module];
  const answers = answersIn(draft, skill.steps);

  const saveIfRated = useEffectEvent(() => {
    const { helpfulness } = draft;
    if (!store || helpfulness === undefined) return;
    savePractice(store, clock, skill, { ...draft, helpfulness }).then(
      () => showToast('Practice saved.'),
      () => showToast("That practice couldn't be saved. You still did it."),
    );
  });
  // Saving as the screen goes covers every way out, iOS's edge swipe too, and none of them waits for storage.
  useEffect(() => () => saveIfRated(), []);

  const cautions = <Cautions skill={skill} />;
  // One caution fits above step 1. Two would push it off a small screen, to be skipped unread.
  const beginning =
    skill.cautions.length > 1
      ? { opening: { title: 'Before you begin', body: cautions } }
      : { preface: cautions };

  const ending = {
    title: 'That was the last step',
    subtitle: 'If things are still hard, you might try another skill, or talk to someone.',
    body: (
      <>
        {canRate && (
          <Card>
            <Helpfulness accent={accent} draft={draft} onChange={onChange} />
            <Text variant="small" ink="muted">
              Only if you want to. With a rating, this is saved as a practice.
            </Text>
          </Card>
        )}
        {answers.length > 0 && (
          <Card>
            <SkillAnswers skill={skill} answers={answers} />
          </Card>
        )}
      </>
    ),
  };

  return (
    <Player
      name={skill.title}
      accent={accent}
      {...beginning}
      steps={skill.steps}
      closing={[ending]}
      finish={{ label: 'Done', onPress: leave }}
      onLeave={leave}
      draft={draft}
      onChange={onChange}
    />
  );
}
