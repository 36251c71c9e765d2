import { mayOpen } from '@middlewater/core/access';
import { crisisSkillIds } from '@middlewater/core/crisis';
import { moduleIds } from '@middlewater/core/modules';
import { describe, expect, it } from 'vitest';

import { quizQuestions } from '@/content/quiz';

import { findSkill, skills, skillsIn } from '.';

const idsWhere = (test) =>
  skills
    .filter(test)
    .map(({ id }) => id)
    .sort();
const listed = (ids) => ids.split(/\s+/).sort();
const repeats = (texts) => texts.filter((text, index) => texts.indexOf(text) !== index);

it('has 86 skills in four modules', () => {
  expect(moduleIds.map((module) => skillsIn(module).length)).toEqual([17, 26, 24, 19]);
});

it('has two introductory skills a module, and 16 free in all', () => {
  expect(idsWhere((skill) => skill.isIntro)).toEqual(
    listed('wise-mind observe stop radical-acceptance naming-emotions check-the-facts dear-man give'),
  );
  expect(idsWhere((skill) => mayOpen(false, { type: 'skill', skill }))).toHaveLength(16);
});

it('asks for no typing in a Crisis skill', () => {
  const kinds = crisisSkillIds.flatMap((id) => findSkill(id).steps.map(({ kind }) => kind));
  expect(kinds).not.toContain('write');
});

it.each([
  ['CO', 'tip-temperature'],
  ['EX', 'tip-intense-exercise please'],
  ['PA', 'tip-temperature tip-paired-muscle-relaxation accepts'],
  [
    'IN',
    'counting-breaths mindful-eating loving-kindness tip-paced-breathing current-thoughts body-scan nightmare-rehearsal current-emotion',
  ],
  ['AC', 'radical-acceptance turning-the-mind willingness'],
  [
    'AB',
    'opposite-action opposite-action-fear opposite-action-anger opposite-action-shame dear-man give saying-no making-repairs observing-limits ending-relationships',
  ],
  [
    'SU',
    'urge-surfing dialectical-abstinence clear-mind community-reinforcement burning-bridges adaptive-denial',
  ],
])('puts the %s caution on the skills that need it', (caution, ids) => {
  expect(idsWhere((skill) => skill.cautions.includes(caution))).toEqual(listed(ids));
});

it('shares no step or description between skills', () => {
  expect(repeats(skills.flatMap(({ steps }) => steps.map(({ text }) => text)))).toEqual([]);
  for (const field of ['id', 'title', 'summary', 'whenToUse', 'example']) {
    expect(repeats(skills.map((skill) => skill[field]))).toEqual([]);
  }
});

it('links every quiz question to a skill of its own module', () => {
  expect(quizQuestions.filter(({ skillId, module }) => findSkill(skillId)?.module !== module)).toEqual([]);
});

describe('a skill has three to eight short steps, not all of them reading', () => {
  it.each(skills)('$id', ({ steps }) => {
    expect(steps.length).toBeGreaterThanOrEqual(3);
    expect(steps.length).toBeLessThanOrEqual(8);
    expect(steps.some(({ kind }) => kind !== 'read')).toBe(true);
    expect(repeats(steps.map(({ title }) => title))).toEqual([]);
    expect(steps.filter(({ text }) => text.length > 280)).toEqual([]);
  });
});
