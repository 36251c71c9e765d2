import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readAmount } from './typedAmount';

const sleep = { label: 'Sleep', unit: 'hours' };
const steps = { label: 'Walking', unit: 'steps' };
const exercise = { label: 'Exercise', unit: 'min' };

test.each([
  '7.5',
  ' 7,5 ',
  '7.50',
  '7.5 hours',
  '7,5h',
  '7.5 Hrs.',
  '7:30',
  '07:30 h',
  '7h30',
  '7h 30m',
  '7 hours and 30 minutes',
  '7 hours, 30 mins',
  '450 min',
  '7½',
  '7 ½ hours',
  '٧٫٥',
  '۷.۵',
  '７．５',
  '७:३०',
])('%s of sleep is 7.5 hours', (typed) => {
  expect(readAmount(typed, sleep)).toEqual({ value: 7.5 });
  expect(readAmount(typed, { label: 'Hours slept' })).toEqual({ value: 7.5 });
});

test.each([
  ['10,000', steps, 10_000],
  ['8 432 steps', steps, 8432],
  ['1 step', steps, 1],
  ['1h 15', exercise, 75],
  ['1.5 hours', exercise, 90],
  ['0,125 mg', { label: 'Dose', unit: 'mg' }, 0.125],
  ['3 glasses', { label: 'Water' }, 3],
  ['1 glass', { label: 'Water', unit: 'glasses' }, 1],
  ['0', sleep, 0],
])('%s is read in its own unit', (typed, field, value) => {
  expect(readAmount(typed, field)).toEqual({ value });
});

test.each([
  ['6-7', sleep],
  ['6 or 7', sleep],
  ['7 5', sleep],
  ['7:75', sleep],
  ['7⅓', sleep],
  ['seven', sleep],
  ['-1', sleep],
  ['1e3', steps],
  ['10.000', steps],
  ['10k', { label: 'Walking' }],
  ['5 km', steps],
  ['7:30', steps],
  ['1:30', exercise],
  ['100000', steps],
])('%s gets a message and no guess', (typed, field) => {
  expect(readAmount(typed, field)).toEqual({ problem: expect.any(String) });
});

test('an amount reads back as itself, with a dot or a comma', () => {
  fc.assert(
    fc.property(fc.nat(9_999_900), fc.constantFrom('.', ','), (hundredths, point) => {
      const value = hundredths / 100;
      expect(readAmount(String(value).replace('.', point), steps)).toEqual({ value });
    }),
  );
});

test('whatever is typed gives a storable amount or a message', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0179.,: -hm½', 'and', 'hours'), maxLength: 8 });
  fc.assert(
    fc.property(typing, fc.constantFrom(sleep, steps, exercise), (typed, field) => {
      const { value, problem } = readAmount(typed, field);
      if (typed.trim() === '') expect([value, problem]).toEqual([undefined, undefined]);
      else expect(problem ? value === undefined : value >= 0 && value <= 99_999).toBe(true);
    }),
  );
});
