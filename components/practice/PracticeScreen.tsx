// Guided practice of a skill: cautions, the steps, the answers together, then the rating and the save.
import { problemWith } from '@middlewater/core/fields';
import { limits } from '@middlewater/core/limits';
import { practice } from '@middlewater/core/records/activity';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { paywallFor, useAccess } from '@/components/premium/useAccess';
import { useServices } from '@/components/shell/ServicesContext';
import { Card } from '@/components/ui/Card';
import { useLeave } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { moduleAccents } from '@/constants/colors';
import { answersIn } from '@/services/practice/draft';
import { savePractice } from '@/services/practice/saving';
import type { Skill } from '@/types/skill';

import { Cautions } from './Cautions';
import { Player } from './Player';
import { Helpfulness, Intensity } from './Ratings';
import { scriptIn, SkillAnswers } from './SkillAnswers';
import { useDraft, type DraftProps } from './useDraft';

const asScript = {
  title: 'Your script',
  subtitle: 'You might read it aloud once. It will be kept under this skill.',
};
const asAnswers = {
  title: 'Your answers',
  subtitle: 'Here they are together. They will be kept under this skill.',
};

export function PracticeScreen({ skill }: { skill: Skill }) {
  const feature = { type: 'skill', skill } as const;
  // Decided once, so that premium running out never ends a practice half way.
  const [allowed] = useState(useAccess().may(feature));
  return allowed ? <Practice skill={skill} /> : <Redirect href={paywallFor(feature)} />;
}

function Practice({ skill }: { skill: Skill }) {
  const store = useRecordStore();
  const { clock } = useServices();
  const { draft, onChange, finish, isFinished } = useDraft('practices', skill.id);
  const [triedToSave, setTriedToSave] = useState(false);
  const { helpfulness } = draft;
  const unrated = triedToSave && helpfulness === undefined;

  const leave = useLeave();
  const save = useAction(async () => {
    setTriedToSave(true);
    if (!store || helpfulness === undefined) return;
    await savePractice(store, clock, skill, { ...draft, helpfulness });
    finish();
    showToast('Practice saved.');
    leave(() => router.dismissTo(`/skill/${skill.id}`));
  });

  const parts = { skill, draft, onChange };
  const answers = answersIn(draft, skill.steps);
  const gathered = {
    ...(scriptIn(answers, skill).length > 0 ? asScript : asAnswers),
    body: (
      <Card>
        <SkillAnswers skill={skill} answers={answers} />
      </Card>
    ),
  };
  const reflection = {
    title: 'How was that?',
    subtitle: 'It counts as practice whether or not it helped.',
    body: <Reflection {...parts} />,
  };

  return (
    <Player
      name={skill.title}
      accent={moduleAccents[skill.module]}
      opening={{
        title: 'Before you begin',
        subtitle: `There are ${skill.steps.length} steps. You can skip any, or stop and come back.`,
        body: <Opening {...parts} />,
      }}
      steps={skill.steps}
      closing={answers.length > 0 ? [gathered, reflection] : [reflection]}
      finish={{ label: 'Save practice', busy: save.busy || isFinished, onPress: () => save.run() }}
      problem={unrated ? 'To save, choose how much it helped. 0 is fine.' : save.problem}
      draft={draft}
      onChange={onChange}
    />
  );
}

function Opening({ skill, ...drafting }: DraftProps & { skill: Skill }) {
  return (
    <>
      <Cautions skill={skill} />
      <Card>
        <Intensity field="intensityBefore" accent={moduleAccents[skill.module]} {...drafting} />
        <Text variant="small" ink="muted">
          Optional: how intense do things feel? You can compare at the end.
        </Text>
      </Card>
    </>
  );
}

function Reflection({ skill, ...drafting }: DraftProps & { skill: Skill }) {
  const accent = moduleAccents[skill.module];
  const { intensityBefore, note } = drafting.draft;
  return (
    <>
      <Card>
        <Helpfulness accent={accent} {...drafting} />
        <Intensity field="intensityAfter" accent={accent} {...drafting} />
        <Text variant="small" ink="muted">
          {intensityBefore === undefined
            ? 'Optional: how intense do things feel?'
            : `It was ${intensityBefore} when you began.`}
        </Text>
      </Card>
      <TextField
        multiline
        label="Note (optional)"
        limit={limits.practiceNote}
        error={problemWith(practice.shape.note, note)}
        value={note}
        onChangeText={(words) => drafting.onChange({ note: words })}
      />
    </>
  );
}
