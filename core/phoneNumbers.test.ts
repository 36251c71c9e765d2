import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dialable } from './phoneNumbers';

it('Scenario 20: drops the trunk prefix and the punctuation', () => {
  expect(dialable('+44 (0)20 7946-0000')).toBe('+442079460000');
});

it.each([
  [' 988 ', '988'],
  ['000', '000'],
  ['13 11 14', '131114'],
  ['(555) 010.0199', '5550100199'],
  ['(0)20 7946 0000', '02079460000'],
  ['0044 (0) 20 7946 0000', '00442079460000'],
  ['030/1234567', '0301234567'],
  ['\u202a+1 555\u2011010\u20110199\u202c', '+15550100199'],
  ['９８８', '988'],
  ['٩٩٩', '999'],
  ['1-800-273-TALK', '18002738255'],
  ['555 0100 ext. 12', '5550100,12'],
  ['tel:112', '112'],
  ['*4141', '*4141'],
])('dials %s as %s', (typed, number) => {
  expect(dialable(typed)).toBe(number);
});

it.each(['', '9', 'Samaritans 116 123', '988 or 911', '999/112', '000/112', '999, 112', '112?body=x', '1+1'])(
  'refuses "%s"',
  (typed) => {
    expect(dialable(typed)).toBeNull();
  },
);

it('never hands the dialer anything but a number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d +()?&;=x/:.-]{0,20}$/), (typed) => {
      expect(dialable(typed) ?? '0').toMatch(/^[\d+*#,]+$/);
    }),
  );
});
