// Wise Mind: bringing emotion and reason together.
import type { SkillText } from '@/types/skill';

export const wiseMind: SkillText = {
  id: 'wise-mind',
  title: 'Wise Mind',
  icon: 'compass-outline',
  summary: 'Find the steady place in you where what you feel and what you know are both heard.',
  whenToUse:
    'When your heart says one thing and your head says another, or one of them is drowning the other out.',
  example:
    'A friend cancels for the third time. Maya\'s feelings say, "Drop her." Her logic says, "People get busy." After a few quiet breaths, something else comes: "I miss her, and I want to tell her that this hurt."',
  keywords: [
    'wise mind',
    'head and heart',
    'torn',
    'decision',
    'intuition',
    'gut feeling',
    'inner wisdom',
    'centred',
    'centered',
    'balance',
    'confused',
    "can't decide",
    "don't know what to do",
  ],
  cautions: [],
  isIntro: true,
  steps: [
    {
      kind: 'write',
      title: 'What is on my mind',
      text: 'Pick one thing that is pulling you in two directions. An everyday one is best to begin with.',
      sample: "Whether to go to my brother's party.",
    },
    {
      kind: 'write',
      title: 'What my feelings say',
      text: 'Let your feelings speak first, without tidying them up. DBT calls this voice emotion mind.',
      sample: 'I am dreading it. I want to hide.',
    },
    {
      kind: 'write',
      title: 'What the facts say',
      text: 'Now give only the facts and the logic. DBT calls this voice reasonable mind.',
      sample: 'It lasts three hours. I know four people there. I said I would go.',
    },
    {
      kind: 'breathing',
      title: 'Let things settle',
      text: 'Picture stirred-up water slowly clearing as you breathe. Rest your attention wherever you feel steadiest.',
      pace: { in: 4, out: 6 },
      breaths: 6,
    },
    {
      kind: 'timed',
      title: 'Hold both',
      text: 'Keep the feelings and the facts in view together. Wait for a response that respects them both. It is often quiet and unhurried.',
      seconds: 45,
    },
    {
      kind: 'write',
      title: 'What Wise Mind says',
      text: 'Write whatever came, even if it is "I don\'t know yet". Everyone has a Wise Mind, and nobody hears it all the time. It never tells you to harm yourself.',
      sample: 'I am anxious and I love him. I will go for an hour.',
    },
  ],
};
