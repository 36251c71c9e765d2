import { lastDays, shiftDay } from '@middlewater/core/days';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { skills } from '@/content/skills';
import { entryFor, fieldFor } from '@/test/phone/records';

import { csvDocument } from './csvDocument';
import { diaryExport } from './diaryExport';

const today = '2024-05-15';

const csvOf = (entries, { fields = [], withNotes = true } = {}) =>
  csvDocument(
    diaryExport(
      { entries, fields, chainAnalyses: [], profile: {} },
      { range: lastDays(365, today), withNotes, withChainAnalyses: true },
      today,
    ),
  ).content;

function rowsOf(csv) {
  const { data, errors } = Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' });
  expect(errors).toEqual([]);
  return data;
}

const some = (model) => fc.record(model, { requiredKeys: [] });
const level = fc.nat(5);
const urge = fc.record({ level, acted: fc.boolean() }, { requiredKeys: ['acted'] });
const awkward = fc.constantFrom(...`,;"'=+-@ \t\r\nم`, '\r\n', '🙂', '\ufeff');
const card = fc.record({
  emotions: some({ sadness: level, anxiety: level, anger: level, shame: level, joy: level }),
  urges: some({ selfHarm: urge, suicidalThoughts: urge, substance: urge, quitTherapy: urge }),
  own: some({
    binge: some({ value: level, acted: fc.boolean() }),
    sleep: some({ value: fc.nat(9_999_900).map((hundredths) => hundredths / 100) }),
    pills: some({ value: fc.nat(1) }),
  }),
  skillIds: fc.uniqueArray(fc.constantFrom(...skills.map(({ id }) => id))),
  note: fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 1 })) }),
  crisisFlag: fc.boolean(),
});

test('a CSV read back equals the entries, but for unticked notes and the guard before a formula', () => {
  const fields = [
    fieldFor('binge', 'Binge, "big"', { group: 'urge' }),
    fieldFor('sleep', 'Sleep', { measure: 'number', unit: 'hours' }),
    fieldFor('pills', 'Pills', { measure: 'yesNo' }),
  ];
  const number = (value) => String(value ?? '');
  const yesNo = (value) => ['No', 'Yes'][Number(value)] ?? '';
  const guarded = (text) =>
    ['\t', '\r'].includes(text[0]) || [...'=+-@＝＋－＠'].includes(text.trimStart()[0]) ? `'${text}` : text;

  fc.assert(
    fc.property(fc.array(card, { minLength: 1 }), fc.boolean(), (cards, withNotes) => {
      const entries = cards.map((more, index) => entryFor(shiftDay(today, index - cards.length), '', more));
      expect(rowsOf(csvOf(entries, { fields, withNotes }))).toEqual(
        entries.map(({ date, emotions, urges, own, skillIds, crisisFlag, note }) => ({
          Date: date,
          Sadness: number(emotions.sadness),
          Anxiety: number(emotions.anxiety),
          Anger: number(emotions.anger),
          Shame: number(emotions.shame),
          Joy: number(emotions.joy),
          'Self-harm': number(urges.selfHarm?.level),
          'Self-harm: acted on': yesNo(urges.selfHarm?.acted),
          'Suicidal thoughts': number(urges.suicidalThoughts?.level),
          'Suicidal thoughts: acted on': yesNo(urges.suicidalThoughts?.acted),
          'Substance use': number(urges.substance?.level),
          'Substance use: acted on': yesNo(urges.substance?.acted),
          'Quitting therapy': number(urges.quitTherapy?.level),
          'Quitting therapy: acted on': yesNo(urges.quitTherapy?.acted),
          'Binge, "big"': number(own.binge?.value),
          'Binge, "big": acted on': yesNo(own.binge?.acted),
          'Sleep (hours)': number(own.sleep?.value),
          Pills: yesNo(own.pills?.value),
          'Skills used': skillIds.map((id) => skills.find((skill) => skill.id === id).title).join('; '),
          'Crisis check-in': yesNo(crisisFlag),
          ...(withNotes && { Note: guarded(note) }),
        })),
      );
    }),
  );
});

test('Scenario 21: a note of commas, quotes, line breaks, emoji and Arabic that starts with = is one cell of text', () => {
  const note = '=SUM(1,2), she said "no"\nتعبت اليوم 🙂\r\nthen slept';
  const csv = csvOf([entryFor(today, note)]);
  expect(csv).toMatch(/^\ufeffDate,[^\n]*,Note\r\n2024-05-15,2,,,,3,1,No,/);
  expect(csv.endsWith(`,"'=SUM(1,2), she said ""no""\nتعبت اليوم 🙂\r\nthen slept"`)).toBe(true);
  expect(rowsOf(csv).map(({ Note }) => Note)).toEqual([`'${note}`]);
});

test.each(['=1+1', '+1', '- tired\n- hungry', '@home', ' =1', '\n=1', '\t1', '=1\u20282', '＝1'])(
  '%j is guarded, as a note and as the name of a field',
  (words) => {
    const [row] = rowsOf(
      csvOf([entryFor(today, words)], { fields: [fieldFor('mine', words, { group: 'urge' })] }),
    );
    expect(row).toMatchObject({ Note: `'${words}`, [`'${words}`]: '', [`'${words}: acted on`]: '' });
  },
);

test('a semicolon is quoted, since some spreadsheets would start a cell after it', () => {
  expect(csvOf([entryFor(today, 'tired;=1+1')])).toContain(',"tired;=1+1"');
});

test('fields that share a name with another column get columns of their own', () => {
  const fields = [fieldFor('a', 'Note'), fieldFor('b', 'Note'), fieldFor('c', 'Date')];
  const own = { a: { value: 1 }, b: { value: 2 }, c: { value: 3 } };
  expect(rowsOf(csvOf([entryFor(today, 'Words', { own })], { fields }))).toMatchObject([
    { Date: today, Note: 'Words', 'Note (2)': '1', 'Note (3)': '2', 'Date (2)': '3' },
  ]);
});

test("a retired field has a column only where it was answered, and a newer app's skill is kept", () => {
  const fields = [fieldFor('a', 'Pain', { retired: true }), fieldFor('b', 'Guilt', { retired: true })];
  const [row] = rowsOf(
    csvOf([entryFor(today, '', { own: { a: { value: 0 } }, skillIds: ['stop', 'brand-new'] })], { fields }),
  );
  expect(row).toMatchObject({ Pain: '0', 'Skills used': 'STOP; brand new' });
  expect(row).not.toHaveProperty('Guilt');
});
