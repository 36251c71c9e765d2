import { mayOpen } from '@middlewater/core/access';
import { chainAnalysis } from '@middlewater/core/records/activity';
import { expect, it } from 'vitest';

import { chainSteps } from './chainAnalysis';
import { needs } from './needs';
import { findSkills } from './skills';
import { suggestible, suggestionReasons } from './suggestions';

it.each([...needs.map(({ title, skillIds }) => [title, skillIds]), ...Object.entries(suggestible)])(
  '"%s" lists real skills, two or more of them free',
  (_, ids) => {
    const found = findSkills(ids);
    expect(found.map(({ id }) => id)).toEqual(ids);
    expect(found.filter((skill) => mayOpen(false, { type: 'skill', skill })).length).toBeGreaterThan(1);
  },
);

it('lets Home name no feeling or urge', () => {
  const titles = findSkills(Object.values(suggestible).flat()).map(({ title }) => title);
  expect([...titles, ...Object.values(suggestionReasons)].join()).not.toMatch(
    /urge|harm|suicid|crisis|sad|anxi|fear|anger|shame|abstin/i,
  );
});

it('fits a fully answered chain analysis in one record', () => {
  const answers = chainSteps.map(({ title, sample, options }) => ({
    prompt: title,
    text: sample ?? options.join('\n'),
  }));
  expect(chainAnalysis.shape.answers.parse(answers)).toHaveLength(8);
});
