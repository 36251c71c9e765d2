// Counting breaths: a basic exercise in returning attention.
import type { SkillText } from '@/types/skill';

export const countingBreaths: SkillText = {
  id: 'counting-breaths',
  title: 'Counting Breaths',
  icon: 'repeat-outline',
  summary: 'Count your breaths from one to ten. When you lose your place, begin again without fuss.',
  whenToUse: 'When your mind is busy and you want a simple daily way to train your attention.',
  example:
    'Each morning, before he starts the car, Pete counts ten breaths. Today he gets to four and finds that he is planning dinner. He goes back to one. He has rarely reached ten, and it is still practice.',
  keywords: [
    'counting',
    'breath',
    'breathing',
    'meditation',
    'focus',
    'busy mind',
    "can't sleep",
    'concentration',
    'daily practice',
    'wandering mind',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Find the breath',
      text: 'Sit or lie in a way that feels easy. Where is your breathing easiest to feel?',
      options: ['At my nose', 'In my chest', 'In my belly', 'Under a hand on my ribs'],
    },
    {
      kind: 'breathing',
      title: 'Count with a guide',
      text: 'Count "one" at the end of the first breath out. Count "two" at the end of the next. Carry on up to ten.',
      pace: { in: 4, out: 4 },
      breaths: 10,
    },
    {
      kind: 'timed',
      title: 'Count on your own',
      text: 'Now let your breath set its own pace. Count up to ten and start over. If you lose count or sail past ten, go back to one.',
      seconds: 120,
    },
    {
      kind: 'choose',
      title: 'How I began again',
      text: 'When you lost your place, what tone did you take with yourself? That tone is part of the practice.',
      options: ['Friendly', 'Matter-of-fact', 'Impatient', 'Harsh', 'I kept count this time'],
    },
    {
      kind: 'timed',
      title: 'Drop the numbers',
      text: 'Stop counting. Sit for a few more breaths with nothing to keep track of.',
      seconds: 20,
    },
  ],
};
