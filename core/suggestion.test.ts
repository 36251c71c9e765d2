import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayFromNumber, eachDay, lastDays } from './days';
import { suggestSkill, themeOf } from './suggestion';

const card = (parts) => ({ emotions: {}, urges: {}, ...parts });
const totals = (practices, helpfulness) => ({ practices, helpfulness, lastPractised: '2026-05-01' });
const skillsFor = (theme) => [`${theme}-a`, `${theme}-b`, `${theme}-c`];
const overAWeek = (grounds) =>
  [
    ...new Set(
      eachDay(lastDays(7, '2026-05-03')).map((today) =>
        Object.values(suggestSkill({ today, skills: {}, skillsFor, ...grounds })).join(' '),
      ),
    ),
  ].sort();

it.each([
  ['everyday', {}],
  ['everyday', { emotions: { joy: 5, sadness: 2 } }],
  ['anger', { emotions: { anger: 4, sadness: 3 } }],
  ['urge', { emotions: { anger: 5 }, urges: { substance: { level: 3, acted: false } } }],
  ['urge', { urges: { selfHarm: { acted: true } } }],
  ['urge', { own: { binge: { acted: true } } }],
])('finds the theme %s in %j', (theme, parts) => {
  expect(themeOf(card(parts))).toBe(theme);
});

it('offers what has helped most on a hard day', () => {
  const skills = { 'shame-a': totals(2, 6), 'shame-c': totals(3, 15), 'anger-a': totals(9, 45) };
  expect(overAWeek({ card: card({ emotions: { shame: 4 } }), skills })).toEqual(['shame-c cardAndHelped']);
});

it('takes turns on other days, and leaves out what has not helped', () => {
  const skills = { 'everyday-a': totals(2, 1), 'everyday-b': totals(1, 4) };
  expect(overAWeek({ skills })).toEqual(['everyday-b helped', 'everyday-c untried']);
});

it('always suggests one of the skills that may be opened', () => {
  const ids = ['a', 'b', 'c', 'd'];
  const history = fc.dictionary(
    fc.constantFrom(...ids),
    fc.nat(5).map((rating) => totals(1, rating)),
  );
  fc.assert(
    fc.property(
      fc.subarray(ids, { minLength: 1 }),
      history,
      fc.nat(5),
      fc.nat(30_000),
      (open, skills, anger, day) => {
        const grounds = { today: dayFromNumber(day), card: card({ emotions: { anger } }), skills };
        expect(open).toContain(suggestSkill({ ...grounds, skillsFor: () => open }).skillId);
      },
    ),
  );
});
