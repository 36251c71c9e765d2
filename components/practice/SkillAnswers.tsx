// A practice's answers. Where the written ones are words to say, they run together as one script.
import type { Answer } from '@middlewater/core/records/activity';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { moduleAccents } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import type { Skill } from '@/types/skill';

import { AnswerList } from './AnswerList';

export const scriptIn = (answers: readonly Answer[], { answersAreScript, steps }: Skill) =>
  answers.filter(
    ({ prompt }) => answersAreScript && steps.some(({ kind, title }) => kind === 'write' && title === prompt),
  );

export function SkillAnswers({ skill, answers }: { skill: Skill; answers: readonly Answer[] }) {
  const accent = moduleAccents[skill.module];
  const backgroundColor = useColors().wash[accent];
  const script = scriptIn(answers, skill);
  return (
    <>
      {script.length > 0 && (
        <Column role="group" aria-label="Words to say" style={[styles.script, { backgroundColor }]}>
          {script.map(({ prompt, text }) => (
            <Column key={prompt} gap="xxs">
              <Text variant="caption" ink={accent}>
                {prompt}
              </Text>
              <Text variant="lead" selectable>
                {text}
              </Text>
            </Column>
          ))}
        </Column>
      )}
      <AnswerList accent={accent} answers={answers.filter((answer) => !script.includes(answer))} />
    </>
  );
}

const styles = StyleSheet.create({ script: { padding: space.lg, borderRadius: radius.control } });
