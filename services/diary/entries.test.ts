import { crisisCause } from '@middlewater/core/crisis';
import { shiftDay } from '@middlewater/core/days';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { offlinePhone, pulled } from '@/test/phone/offlinePhone';
import { entryFor } from '@/test/phone/records';

import { changeDraft, draftedDays, draftFor, hidesChange, redateDraft } from './drafts';
import { barrierTo, DiaryFull, rehearseSave, restoreVersion, saveDraft, unsavedWords } from './entries';
import { findCause } from './findCause';
import { saveField } from './ownFields';

const today = '2027-01-15';
const yesterday = shiftDay(today, -1);
const strongUrge = { urges: { selfHarm: { level: 4, acted: false } } };
const write = (phone, date, answers) => changeDraft(phone.store, date, (card) => ({ ...card, ...answers }));
const save = (phone, date = today) => saveDraft(phone.store, phone.services, date, false);

test('straight after launch, the rule gives what the whole history would', async () => {
  const sadness = fc.constantFrom(1, 4, 5).map((level) => ({ emotions: { sadness: level } }));
  const day = fc.nat(18).map((steps) => shiftDay(today, -steps * 6));
  const history = fc.uniqueArray(fc.tuple(day, sadness), { selector: ([date]) => date, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(history, day, sadness, async (days, date, ratings) => {
      const entries = days.sort().map(([on, more]) => entryFor(on, '', more));
      const phone = await offlinePhone();
      await phone.store.exchange.absorb(entries.map((entry) => pulled('diary', entry.date, entry)));
      await phone.launch();
      const card = entryFor(date, '', ratings);
      expect(await findCause(phone.store, card, date, today)).toBe(
        crisisCause(
          card,
          entries.filter((entry) => entry.date < date),
        ),
      );
    }),
    { numRuns: 60 },
  );
});

test('the rule waits for the history only when older entries could change its answer', async () => {
  const { store } = await offlinePhone();
  const whenWhole = vi.spyOn(store, 'whenWhole');
  const heavy = entryFor(today, '', { emotions: { shame: 5 } });
  await findCause(store, entryFor(today), today, today);
  await findCause(store, { ...heavy, ...strongUrge }, today, today);
  await store.save('diary', yesterday, entryFor(yesterday));
  await findCause(store, heavy, today, today);
  expect(whenWhole).not.toHaveBeenCalled();
  await findCause(store, heavy, yesterday, today);
  expect(whenWhole).toHaveBeenCalledOnce();
});

test.each([strongUrge, {}, { note: 'x'.repeat(2001) }])(
  'a rehearsal changes nothing: %#',
  async (answers) => {
    const phone = await offlinePhone();
    write(phone, today, answers);
    await phone.store.local.flush();
    phone.traffic.written.length = 0;
    await rehearseSave(phone.store, phone.services, today);
    await phone.store.local.flush();
    expect(phone.traffic.written).toEqual([]);
    expect(draftedDays(phone.store)).toEqual([today]);
  },
);

test('a full diary and the future bar only days that have not been begun', async () => {
  const phone = await offlinePhone();
  const tomorrow = shiftDay(today, 1);
  const barriers = (premium) => [today, tomorrow].map((date) => barrierTo(phone.store, date, today, premium));
  expect(barriers(false)).toEqual([null, 'future']);

  for (let back = 1; back <= 30; back++) {
    await phone.store.save('diary', shiftDay(today, -back), entryFor(shiftDay(today, -back)));
  }
  expect(barriers(false)).toEqual(['full', 'future']);
  expect(barriers(true)).toEqual([null, 'future']);

  for (const date of [today, tomorrow]) write(phone, date, strongUrge);
  expect(barriers(false)).toEqual([null, null]);
});

test('a draft waits for the totals, since saving it would count against the free limit', async () => {
  const phone = await offlinePhone();
  await phone.store.exchange.absorb([pulled('diary', '2026-01-01', entryFor('2026-01-01'))]);
  write(phone, today, strongUrge);
  await phone.store.local.flush();
  await phone.launch();
  expect(barrierTo(phone.store, today, today, false)).toBe('loading');
  await phone.store.whenWhole();
  expect(barrierTo(phone.store, today, today, false)).toBeNull();
});

test('a draft outlives a kill with its base, and each save works the flag out again', async () => {
  const phone = await offlinePhone();
  write(phone, today, strongUrge);
  const { entryId } = await save(phone);
  expect(phone.store.get('diary', today).data.crisisFlag).toBe(true);

  write(phone, today, { urges: {}, note: 'Calmer now' });
  const draft = draftFor(phone.store, today);
  await phone.store.local.flush();
  await phone.launch();
  expect(draftFor(phone.store, today)).toEqual(draft);
  expect(await save(phone)).toEqual({ cause: null, entryId });
  expect(phone.store.get('diary', today).data).toMatchObject({ note: 'Calmer now', crisisFlag: false });
  expect(draftedDays(phone.store)).toEqual([]);
});

test('words typed while a save is under way stay as a draft', async () => {
  const phone = await offlinePhone();
  write(phone, today, { note: 'First' });
  const saving = save(phone);
  write(phone, today, { note: 'First, and more' });
  await saving;
  expect(draftFor(phone.store, today).card.note).toBe('First, and more');
  expect(hidesChange(phone.store, today)).toBe(false);
});

test('a draft begun below the limit is kept at it, and still fires the rule', async () => {
  const phone = await offlinePhone();
  write(phone, today, strongUrge);
  for (let back = 1; back <= 30; back++) {
    await phone.store.save('diary', shiftDay(today, -back), entryFor(shiftDay(today, -back)));
  }
  expect(await save(phone)).toEqual({ cause: 'strongUrge', entryId: null, failure: expect.any(DiaryFull) });
  expect(draftedDays(phone.store)).toEqual([today]);
  expect(unsavedWords(new DiaryFull())).toBe('Your card is kept as a draft on this phone.');
  expect((await saveDraft(phone.store, phone.services, today, true)).failure).toBeUndefined();
});

test('moving a card to yesterday never writes over a draft there', async () => {
  const phone = await offlinePhone();
  write(phone, yesterday, { note: 'Evening' });
  write(phone, today, { note: 'Night' });
  redateDraft(phone.store, today, yesterday);
  expect([yesterday, today].map((day) => draftFor(phone.store, day).card.note)).toEqual(['Evening', 'Night']);
});

test('restoring back and forth loses no version and repeats none', async () => {
  const { store, services } = await offlinePhone();
  const [one, other] = [entryFor(today, 'One'), entryFor(today, 'Other')];
  await store.save('diary', today, one);
  for (const version of [other, one, other]) await restoreVersion(store, services, version);
  expect(store.get('diary', today).data).toMatchObject({ id: one.id, note: 'Other' });
  expect(
    store
      .replacedVersions('diary', today)
      .map(({ data }) => data.note)
      .sort(),
  ).toEqual(['One', 'Other']);
});

test("an entry with a newer app's emotion and urge can be edited, replaced and restored, and keeps them", async () => {
  const phone = await offlinePhone();
  const { store, services } = phone;
  const newer = { emotions: { joy: 1, guilt: 2 }, urges: { gambling: { level: 1, acted: false } } };
  await store.exchange.absorb([pulled('diary', today, entryFor(today, 'Theirs', newer))]);
  write(phone, today, { note: 'Edited' });
  expect((await save(phone)).failure).toBeUndefined();

  expect((await restoreVersion(store, services, entryFor(today, 'Older'))).failure).toBeUndefined();
  await restoreVersion(store, services, store.replacedVersions('diary', today)[0].data);
  expect(store.get('diary', today).data).toMatchObject({ note: 'Edited', ...newer });
});

test('a thirteenth field is refused until one is retired', async () => {
  const { store, services } = await offlinePhone();
  const put = (index, retired = false) =>
    saveField(
      store,
      services.clock,
      { id: `own-${index}`, label: `Own ${index}`, group: 'other', measure: 'scale' },
      retired,
    );
  for (let index = 0; index < 12; index++) await put(index);
  await expect(put(12)).rejects.toThrow('Retire one');
  await put(0, true);
  await put(12);
  await expect(put(0)).rejects.toThrow('Retire one');
});
