import fc from 'fast-check';
import { expect, it } from 'vitest';

import { safetyPlan } from './records/safetyPlan';
import { checkItem, emptyPlan, isBlank, itemsOf, planParts, withItem, withoutItem } from './safetyPlan';

const part = fc.constantFrom(...planParts);

it('accepts just the words that the stored plan does, and stores them unchanged', () => {
  fc.assert(
    fc.property(part, fc.string({ unit: 'grapheme', maxLength: 130, size: 'max' }), (part, name) => {
      const { item, errors } = checkItem(part, { name, phone: ' ' });
      const plan = withItem(emptyPlan, part, item);
      expect(safetyPlan.safeParse(plan).data).toEqual(errors.name ? undefined : plan);
    }),
  );
});

it('adds an item once, and removes only that item', () => {
  fc.assert(
    fc.property(part, fc.uniqueArray(fc.string(), { minLength: 1 }), (part, [name, ...others]) => {
      const before = others.reduce((plan, name) => withItem(plan, part, { name }), emptyPlan);
      const after = withItem(withItem(before, part, { name }), part, { name });
      expect(itemsOf(after, part).map((item) => item.name)).toEqual([...others, name]);
      expect(withoutItem(after, part, { name })).toEqual(before);
    }),
  );
  expect(isBlank(emptyPlan)).toBe(true);
});

it('rewords in place, and keeps the new words if another phone removed the old', () => {
  const plan = { ...emptyPlan, reasons: ['a', 'b'] };
  expect(withItem(plan, 'reasons', { name: 'c' }, { name: 'a' }).reasons).toEqual(['c', 'b']);
  expect(withItem(plan, 'reasons', { name: 'c' }, { name: 'gone' }).reasons).toEqual(['a', 'b', 'c']);
});

it('keeps two numbers for one person', () => {
  const plan = { ...emptyPlan, people: [{ name: 'Sam', phone: '555 0100' }] };
  expect(withItem(plan, 'people', { name: 'Sam', phone: '555 0101' }).people).toHaveLength(2);
});
