// A module's skills in teaching order. Those that take premium follow those that are open.
import type { ModuleId } from '@middlewater/core/modules';

import { useSummary } from '@/components/data/useSummary';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { moduleAccents } from '@/constants/colors';
import { modules } from '@/content/modules';
import { skillsIn } from '@/content/skills';
import { moduleProgress } from '@/services/skills/moduleProgress';

import { SkillList } from './SkillList';
import { useMayPractise } from './useMayPractise';

export function ModuleScreen({ module }: { module: ModuleId }) {
  const mayPractise = useMayPractise();
  const progress = moduleProgress(module, useSummary());
  const accent = moduleAccents[module];
  const all = skillsIn(module);
  const locked = all.filter((skill) => !mayPractise(skill));
  return (
    <Screen
      title={modules[module].title}
      subtitle={modules[module].summary}
      closingLine="Take them in any order, at your own pace."
    >
      <Column gap="sm">
        <ProgressBar accent={accent} {...progress} />
        <Text variant="label" ink={accent} aria-hidden>
          {progress.label}
        </Text>
      </Column>
      <SkillList skills={all.filter(mayPractise)} />
      {locked.length > 0 && (
        <Section title="With Premium">
          <SkillList skills={locked} />
        </Section>
      )}
    </Screen>
  );
}
