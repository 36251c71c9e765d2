// A person's own work on one skill: the practices that they saved, and the one that they left unfinished.
import type { Answer, Practice } from '@middlewater/core/records/activity';

import { useRecords } from '@/components/data/useRecords';
import { useRecordStore } from '@/components/data/useRecordStore';
import { KeptCard } from '@/components/practice/KeptCard';
import { NewestFirst } from '@/components/practice/NewestFirst';
import { SkillAnswers } from '@/components/practice/SkillAnswers';
import { useDrafts } from '@/components/practice/useDrafts';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Section } from '@/components/ui/Section';
import { deletePractice } from '@/services/practice/deletePractice';
import { answersIn, describePlace } from '@/services/practice/draft';
import { formatMoment } from '@/services/wording';
import type { Skill } from '@/types/skill';

const withNote = (answers: readonly Answer[], note: string) =>
  note.trim() ? [...answers, { prompt: 'Your note', text: note }] : answers;

function describeRatings({ helpfulness, intensityBefore, intensityAfter }: Practice) {
  const intensity = Object.entries({ before: intensityBefore, after: intensityAfter })
    .flatMap(([when, level]) => (level === undefined ? [] : `${level} ${when}`))
    .join(', ');
  return `Helped ${helpfulness} of 5${intensity && `\nIntensity ${intensity}`}`;
}

export function PastPractices({ skill }: { skill: Skill }) {
  const store = useRecordStore();
  const hourCycle = useHourCycle();
  const practices = useRecords('practices').filter(({ data }) => data.skillId === skill.id);
  return (
    <Section title="Past practices">
      <NewestFirst items={practices}>
        {({ key, data }) => (
          <KeptCard
            key={key}
            noun="practice"
            title={formatMoment(data.completedAt ?? data.startedAt, hourCycle)}
            subtitle={describeRatings(data)}
            warning="Its answers will go from all your phones, and it will no longer count towards mastery."
            onDelete={() => (store ? deletePractice(store, key) : undefined)}
          >
            <SkillAnswers skill={skill} answers={withNote(data.answers ?? [], data.note)} />
          </KeptCard>
        )}
      </NewestFirst>
    </Section>
  );
}

export function UnfinishedPractice({ skill, showsAnswers }: { skill: Skill; showsAnswers: boolean }) {
  const { underWay, keep } = useDrafts('practices');
  const draft = underWay.get(skill.id);
  if (!draft) return null;
  return (
    <KeptCard
      noun="unfinished practice"
      title="Where you left off"
      subtitle={describePlace(draft, skill.steps)}
      warning="Its answers will go, and your next practice will start from the beginning."
      onDelete={() => keep(skill.id, null)}
    >
      {showsAnswers && (
        <SkillAnswers skill={skill} answers={withNote(answersIn(draft, skill.steps), draft.note)} />
      )}
    </KeptCard>
  );
}
