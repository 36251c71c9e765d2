import fc from 'fast-check';
import { expect, it } from 'vitest';

import { crisisCause } from './crisis';
import { emotionKeys, urgeKeys } from './diaryCard';

const entry = (fields) => ({ emotions: {}, urges: {}, ...fields });
const heavy = entry({ emotions: { sadness: 5, anxiety: 4, shame: 3 } });
const lighter = entry({ emotions: { sadness: 4, anxiety: 4, shame: 3 } });

it.each([
  [{ selfHarm: { level: 2, acted: false }, suicidalThoughts: { level: 2, acted: false } }, null],
  [{ selfHarm: { level: 3, acted: false } }, 'strongUrge'],
  [{ suicidalThoughts: { level: 3, acted: false } }, 'strongUrge'],
  [{ substance: { level: 5, acted: false }, quitTherapy: { level: 5, acted: false } }, null],
  [{ substance: { acted: true } }, 'substanceAct'],
  [{ selfHarm: { level: 5, acted: true } }, 'selfHarmAct'],
  [{ selfHarm: { acted: true }, suicidalThoughts: { level: 0, acted: true } }, 'suicidalAct'],
  [{ quitTherapy: { acted: true } }, 'quitTherapyAct'],
  [{ quitTherapy: { acted: true }, selfHarm: { level: 4, acted: false } }, 'strongUrge'],
])('reads %j as %s', (urges, cause) => {
  expect(crisisCause(entry({ urges }), [])).toBe(cause);
});

it("fires when an urge of the person's own was acted on", () => {
  expect(crisisCause(entry({ own: { binge: { value: 5, acted: false } } }), [])).toBeNull();
  expect(crisisCause(entry({ own: { binge: { acted: true } } }), [])).toBe('ownUrgeAct');
});

it('fires on three heavy entries in a row, and not on fewer', () => {
  expect(crisisCause(heavy, [lighter, heavy, heavy])).toBe('heavyDays');
  expect(crisisCause(heavy, [heavy])).toBeNull();
  expect(crisisCause(heavy, [heavy, heavy, lighter])).toBeNull();
  expect(crisisCause(lighter, [heavy, heavy])).toBeNull();
});

it('averages only what was rated', () => {
  const onlySadness = entry({ emotions: { sadness: 4 } });
  expect(crisisCause(onlySadness, [onlySadness, onlySadness])).toBe('heavyDays');
  expect(crisisCause(entry({ emotions: { anger: 5 } }), [heavy, heavy])).toBeNull();
});

it('fires on any act, whatever else the card holds', () => {
  const anyEntry = fc.record({
    emotions: fc.dictionary(fc.constantFrom(...emotionKeys), fc.nat(5)),
    urges: fc.dictionary(fc.constantFrom(...urgeKeys), fc.record({ level: fc.nat(5), acted: fc.boolean() })),
  });
  fc.assert(
    fc.property(anyEntry, fc.array(anyEntry), fc.constantFrom(...urgeKeys), (card, before, urge) => {
      expect(
        crisisCause({ ...card, urges: { ...card.urges, [urge]: { acted: true } } }, before),
      ).not.toBeNull();
    }),
  );
});
