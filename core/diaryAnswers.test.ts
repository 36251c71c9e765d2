import { entryFor, practiceOn } from '@/test/phone/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deservesChainAnalysis, isCalmMoment } from './chainOffer';
import { crisisCause } from './crisis';
import { blankCard, isBlank, isFelt, startingCard, withAnswer, withNoUrges } from './diaryAnswers';
import { diaryMeasures } from './diaryMeasures';
import { problemWithName } from './ownFields';
import { diaryEntry } from './records/diary';

const field = (id, group, more = {}) => ({
  id,
  label: id,
  group,
  measure: 'scale',
  retired: false,
  createdAt: '2024-01-01T00:00:00.000Z',
  ...more,
});
const fields = [field('pain', 'other'), field('binge', 'urge'), field('envy', 'emotion')];
const measures = diaryMeasures(fields, []);
const urges = measures.filter(({ group }) => group === 'urge');
const level = fc.option(fc.nat(5), { nil: undefined });
const step = fc.oneof(
  fc.tuple(fc.constantFrom(...measures), fc.record({ value: level })),
  fc.tuple(fc.constantFrom(...urges), fc.record({ acted: fc.boolean() })),
);
const cards = fc
  .array(step)
  .map((steps) => steps.reduce((card, next) => withAnswer(card, ...next), blankCard));
const reading = (measure, card) => ({ value: measure.valueIn(card), acted: !!measure.actedIn(card) });

test('an answer changes only what it names, and leaves a card that can be saved', () => {
  fc.assert(
    fc.property(cards, step, (card, [answered, answer]) => {
      const changed = withAnswer(card, answered, answer);
      for (const measure of measures) {
        expect(reading(measure, changed)).toEqual({
          ...reading(measure, card),
          ...(measure === answered && answer),
        });
      }
      expect(diaryEntry.safeParse({ ...entryFor('2024-05-15'), ...changed }).success).toBe(true);
    }),
  );
});

test('a rating that is taken back leaves nothing behind', () => {
  for (const measure of measures) {
    expect(
      isBlank(withAnswer(withAnswer(blankCard, measure, { value: 3 }), measure, { value: undefined })),
    ).toBe(true);
  }
});

test('"No urges today" sets the rest to 0, and can never hide an urge or an act', () => {
  fc.assert(
    fc.property(cards, fc.boolean(), (card, ticked) => {
      const changed = withNoUrges(card, urges, ticked);
      expect(crisisCause(changed, [])).toBe(crisisCause(card, []));
      for (const urge of urges) {
        expect(reading(urge, changed)).toEqual(
          isFelt(urge, card) ? reading(urge, card) : { value: ticked ? 0 : undefined, acted: false },
        );
      }
    }),
  );
});

test('finished practices are ticked, unless the entry was saved without them since', () => {
  const practices = [
    practiceOn('2024-05-15'),
    practiceOn('2024-05-15', { skillId: 'unfinished', completedAt: null }),
    practiceOn('2024-05-15', { skillId: 'accepts', completedAt: '2024-05-15T19:00:00.000Z' }),
  ].map((data) => ({ data }));
  expect(startingCard(undefined, practices).skillIds).toEqual(['stop', 'accepts']);
  expect(
    startingCard({ data: blankCard, updatedAt: '2024-05-15T12:00:00.000Z' }, practices).skillIds,
  ).toEqual(['accepts']);
});

test('own fields follow their group, and a retired one is listed only where it was answered', () => {
  expect(measures.map(({ id }) => id).join()).toMatch(/joy,envy,selfHarm.*quitTherapy,binge,pain$/);
  const retired = [field('pain', 'other', { retired: true })];
  expect(diaryMeasures(retired, [blankCard])).toHaveLength(9);
  expect(diaryMeasures(retired, [{ ...blankCard, own: { pain: { value: 0 } } }])).toHaveLength(10);
});

test("a name must be there, and be no other field's", () => {
  expect(problemWithName({ id: 'new', label: ' \u200b' }, fields)).toBe('Give it a name.');
  expect(problemWithName({ id: 'new', label: 'self  HARM ' }, fields)).toMatch(/already/);
  expect(problemWithName({ id: 'pain', label: 'Pain' }, fields)).toBeUndefined();
});

test('a chain analysis waits for a later day, for the morning, and for eight hours after a check-in', () => {
  const acted = entryFor('2024-05-15', '', { own: { binge: { acted: true } } });
  expect(deservesChainAnalysis(acted, '2024-05-15')).toBe(false);
  expect(deservesChainAnalysis(acted, '2024-05-16')).toBe(true);
  expect(deservesChainAnalysis(entryFor('2024-05-15'), '2024-05-16')).toBe(false);
  const checkIns = [{ triggeredAt: '2024-05-15T23:50:00Z' }];
  expect(isCalmMoment(new Date('2024-05-16T00:10:00Z'), 0, [])).toBe(false);
  expect(isCalmMoment(new Date('2024-05-16T07:49:00Z'), 7, checkIns)).toBe(false);
  expect(isCalmMoment(new Date('2024-05-16T07:50:00Z'), 7, checkIns)).toBe(true);
});
