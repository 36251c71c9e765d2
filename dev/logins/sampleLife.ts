// A made-up but believable history: moods that drift and slowly lift, hard spells, and skills that help a little.
import { randomUUID } from 'node:crypto';

import { quizQuestions } from '@/content/quiz';
import { skills } from '@/content/skills';
import { mayOpen } from '@middlewater/core/access';
import { crisisCause } from '@middlewater/core/crisis';
import { eachDay, type Day, type DayRange } from '@middlewater/core/days';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { ruleOf, type DataOf, type Kind } from '@middlewater/core/records/kinds';
import { randomLcg, randomNormal, randomPoisson } from 'd3-random';

export interface Life extends DayRange {
  name: string;
  seed: number;
  premium: boolean;
  /** The share of days that have a card, and likewise a quiz and a meditation. */
  regularity: number;
  practicesADay: number;
  /** Pads every note to this many characters. */
  noteLength?: number;
}

const notes = [
  'Slept badly and felt it all morning. A walk at lunch took the edge off.',
  'Wanted to cancel on my sister, went anyway, and was glad.',
  'Tense meeting. I noticed the heat rising and waited before I answered.',
  'A quiet day. Cooked a proper dinner.',
  'The old story about being too much came back. I checked the facts.',
  'Asked for Friday off. My voice shook, but I asked.',
  '',
];

const record = <K extends Kind>(kind: K, data: DataOf<K>, key = ruleOf(kind).keyOf?.(data) ?? '') => ({
  kind,
  key,
  data,
});
type SampleRecord = ReturnType<typeof record<Kind>>;

export function sampleLife(life: Life): SampleRecord[] {
  const random = randomLcg(life.seed);
  const wobble = randomNormal.source(random)(0, 0.6);
  const practicesToday = randomPoisson.source(random)(life.practicesADay);
  const rating = (mean: number) => Math.max(0, Math.min(5, Math.round(mean + wobble())));
  const usually = (make: () => SampleRecord) => (random() < life.regularity ? [make()] : []);
  /** A higher `habit` favours the first items. */
  function pick<Item>(items: readonly Item[], count = 1, habit = 1) {
    const first = Math.floor(random() ** habit * (items.length - count + 1));
    return items.slice(first, first + count);
  }

  const openTo = (premium: boolean) => skills.filter((skill) => mayOpen(premium, { type: 'skill', skill }));
  const repertoire = [
    ...new Set([...openTo(false).sort((a, b) => a.order - b.order), ...openTo(life.premium)]),
  ];
  const entries: DiaryEntry[] = [];
  let strain = 0;

  function practices(date: Day) {
    const times = { startedAt: `${date}T12:00:00.000Z`, completedAt: `${date}T12:06:00.000Z` };
    return Array.from({ length: practicesToday() }, () => pick(repertoire, 1, 3))
      .flat()
      .map(({ id: skillId, order }) =>
        record('practices', {
          id: randomUUID(),
          skillId,
          date,
          ...times,
          helpfulness: rating(2.6 + (order % 3) * 0.8),
          note: '',
        }),
      );
  }

  function card(date: Day, weight: number, skillIds: string[]) {
    const urge = (mean: number) => ({ level: rating(mean), acted: false });
    const note = pick(notes).join('');
    const ratings = {
      emotions: {
        sadness: rating(weight),
        anxiety: rating(weight + 0.6),
        anger: rating(weight - 0.9),
        shame: rating(weight - 0.5),
        joy: rating(4.4 - weight),
      },
      urges: {
        selfHarm: urge(weight - 2),
        suicidalThoughts: urge(weight - 3),
        substance: { level: rating(weight - 1), acted: weight > 3.2 && random() < 0.2 },
        quitTherapy: urge(weight - 2.5),
      },
    };
    const crisisFlag = crisisCause(ratings, entries) !== null;
    const entry = {
      id: randomUUID(),
      date,
      ...ratings,
      skillIds,
      note: note.padEnd(life.noteLength ?? 0, ` ${notes.join(' ')}`),
      crisisFlag,
    };
    entries.push(entry);
    return record('diary', entry);
  }

  function quiz(date: Day, ability: number) {
    const questions = pick(quizQuestions, 5);
    const answers = questions.map(
      ({ correctIndex, options }) => (correctIndex + (random() < ability ? 0 : 1)) % options.length,
    );
    const score = questions.filter(({ correctIndex }, index) => answers[index] === correctIndex).length;
    return record('quiz-attempts', {
      id: randomUUID(),
      date,
      questionIds: questions.map(({ id }) => id),
      answers,
      score,
    });
  }

  const sitting = {
    sessionId: 'daily-reset',
    soundscapeId: 'ocean',
    plannedMinutes: 10,
    listenedSeconds: 600,
  } as const;
  const profile = {
    displayName: life.name,
    crisisLine: '988',
    emergencyNumber: '911',
    textLine: { number: '988' },
  };

  return [
    ...Object.entries(profile).map(([field, value]) => record('profile', { value }, field)),
    ...eachDay(life).flatMap((date, index, days) => {
      const growth = index / days.length;
      const practised = practices(date);
      strain = strain * 0.8 + wobble() * 0.6;
      const weight = 3 - growth + strain - (practised.length > 0 ? 0.5 : 0);
      return [
        ...practised,
        ...usually(() => card(date, weight, [...new Set(practised.map(({ data }) => data.skillId))])),
        ...usually(() => quiz(date, 0.5 + growth * 0.4)),
        ...usually(() => record('meditation-logs', { id: randomUUID(), date, ...sitting })),
      ];
    }),
  ];
}
