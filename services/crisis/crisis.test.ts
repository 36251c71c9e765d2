import { crisisCauses, crisisSkillIds } from '@middlewater/core/crisis';
import { dialable } from '@middlewater/core/phoneNumbers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { crisisLines } from '@/content/crisisLines';
import { crisisSkillCues } from '@/content/crisisSkillCues';

import { callLink, textLink } from './links';
import { helpNumbers } from './numbers';
import { promptFor } from './prompt';

describe('the numbers', () => {
  const country = fc.constantFrom(...crisisLines);
  const region = fc.constantFrom(null, 'KE', ...crisisLines.map((lines) => lines.region));
  const own = fc.record(
    {
      crisisLine: country.map((lines) => lines.crisisLine),
      emergencyNumber: country.map((lines) => lines.emergencyNumber),
      textLine: country.map((lines) => lines.textLine),
    },
    { requiredKeys: [] },
  );

  it("are always there, are the person's own first, and never put 988's texts beside another line", () => {
    fc.assert(
      fc.property(own, region, (own, region) => {
        const numbers = helpNumbers(own, region);
        for (const field of ['crisisLine', 'emergencyNumber']) {
          expect(dialable(numbers[field])).toMatch(/^\d{3,}$/);
          if (own[field]) expect(numbers[field]).toBe(own[field]);
        }
        if (numbers.textLine?.number === '988') expect(numbers.crisisLine).toBe('988');
      }),
      { numRuns: 1000 },
    );
  });

  it.each([
    [{}, 'CA', { crisisLine: '988', mayBeForeign: false }],
    [{}, null, { crisisLine: '988', emergencyName: 'United States emergency', mayBeForeign: true }],
    [{}, 'DE', { crisisLine: '0800 111 0 111', emergencyNumber: '112', textLine: null }],
    [{ crisisLine: '116123' }, 'IE', { lineName: 'Samaritans', textLine: { number: '50808' } }],
    [{ crisisLine: '116 123' }, 'DE', { lineName: 'Crisis line', textLine: null }],
    [{ textLine: null }, 'US', { textLine: null }],
    [{ crisisLine: '202 555 0143', textLine: { number: '988' } }, 'US', { textLine: { number: '988' } }],
    [
      { crisisLine: '988', emergencyNumber: '911' },
      'GB',
      { mayBeForeign: true, local: { emergencyNumber: '999' } },
    ],
  ])('%j in %s', (own, region, expected) => expect(helpNumbers(own, region)).toMatchObject(expected));
});

describe('the links', () => {
  it('Scenario 20: give the dialer only what it can dial', () => {
    expect(callLink('+44 (0)20 7946-0000')).toBe('tel:+442079460000');
    expect(callLink('#7119')).toBe('tel:%237119');
    expect(textLink('202 555 0143 x12', undefined, 'ios')).toBe('sms:2025550143');
  });

  it.each([
    ['ios', 'sms:988&body='],
    ['android', 'sms:988?body='],
  ])('carry any message whole on %s', (platform, start) => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (message) => {
        const [before, body] = textLink('988', message, platform).split(start);
        expect(before).toBe('');
        expect(body).not.toMatch(/[&?#+\s]/);
        expect(decodeURIComponent(body)).toBe(message);
      }),
    );
  });
});

describe('the words', () => {
  it.each(crisisCauses)(
    'for %s ask about medical help after an act, and about now for an earlier day',
    (cause) => {
      const isMedical = ['suicidalAct', 'selfHarmAct', 'substanceAct'].includes(cause);
      const [today, earlier] = ['2025-03-02', '2025-03-01'].map((date) =>
        promptFor({ cause, date }, '2025-03-02'),
      );
      for (const prompt of [today, earlier]) {
        expect(prompt.isMedical).toBe(isMedical);
        expect(prompt.title === 'Do you need medical help now?').toBe(isMedical);
      }
      expect(earlier.title + earlier.subtitle).toMatch(/how are things/i);
      expect(today.title + today.subtitle).not.toMatch(/how are things/i);
    },
  );

  it('include a cue for each crisis skill', () =>
    expect(Object.keys(crisisSkillCues)).toEqual(crisisSkillIds));
});
