// The crisis rule: when a diary entry should open the check-in, and why.
import type { DiaryEntry } from './records/diary';

/** The skills that Crisis shows, in its order. They are free wherever they are opened. */
export const crisisSkillIds: readonly string[] = [
  'stop',
  'tip-paced-breathing',
  'accepts',
  'tip-temperature',
  'self-soothe',
  'tip-paired-muscle-relaxation',
  'tip-intense-exercise',
  'improve-the-moment',
  'pros-and-cons',
];

/** Most pressing first. The check-in's words follow the first that applies. */
export const crisisCauses = [
  'suicidalAct',
  'selfHarmAct',
  'substanceAct',
  'strongUrge',
  'ownUrgeAct',
  'heavyDays',
  'quitTherapyAct',
] as const;
export type CrisisCause = (typeof crisisCauses)[number];

type Ratings = Pick<DiaryEntry, 'emotions' | 'urges' | 'own'>;

export const hasStrongUrge = ({ selfHarm, suicidalThoughts }: DiaryEntry['urges']) =>
  [selfHarm, suicidalThoughts].some((urge) => (urge?.level ?? 0) >= 3);

function isHeavy({ emotions: { sadness, anxiety, shame } }: Ratings) {
  const rated = [sadness, anxiety, shame].filter((level) => level !== undefined);
  return rated.length > 0 && rated.reduce((sum, level) => sum + level) >= 4 * rated.length;
}

/** `before` is the entries that precede this one by date, oldest first, gaps allowed. */
export function crisisCause(entry: Ratings, before: readonly Ratings[]): CrisisCause | null {
  const { urges, own = {} } = entry;
  const lastThree = [...before.slice(-2), entry];
  const applies: Record<CrisisCause, boolean | undefined> = {
    suicidalAct: urges.suicidalThoughts?.acted,
    selfHarmAct: urges.selfHarm?.acted,
    substanceAct: urges.substance?.acted,
    strongUrge: hasStrongUrge(urges),
    ownUrgeAct: Object.values(own).some((answer) => answer.acted),
    heavyDays: lastThree.length === 3 && lastThree.every(isHeavy),
    quitTherapyAct: urges.quitTherapy?.acted,
  };
  return crisisCauses.find((cause) => applies[cause]) ?? null;
}
