import fc from 'fast-check';
import { expect, it } from 'vitest';

import { crisisLines } from '@/content/crisisLines';

import { numbersToSave, typedFrom, typedFromProfile } from './typedNumbers';

const country = fc.constantFrom(...crisisLines);
const phoneRegion = fc.constantFrom(null, 'JP', ...crisisLines.map(({ region }) => region));

it("saves a picked country's own text line, and keeps it when saved again on any phone", () => {
  fc.assert(
    fc.property(country, phoneRegion, phoneRegion, (lines, here, there) => {
      const { crisisLine, emergencyNumber, textLine } = lines;
      const saved = numbersToSave(typedFrom(lines), here);
      expect(saved).toEqual({ crisisLine, emergencyNumber, textLine });
      expect(numbersToSave(typedFromProfile(saved, there), there)).toEqual(saved);
    }),
  );
});

it.each([
  ['020 7946 0000', 'GB', null],
  ['116123', 'GB', { number: '85258', keyword: 'SHOUT' }],
  ['116 123', 'DE', null],
  ['13-11-14', 'US', { number: '0477 13 11 14' }],
])('typing %s over 988, in %s, gives the text line %j', (crisisLine, region, textLine) => {
  expect(numbersToSave({ crisisLine, emergencyNumber: '112', region: 'US' }, region).textLine).toEqual(
    textLine,
  );
});
