// Participate: the "what" skill of entering fully into an activity.
import type { SkillText } from '@/types/skill';

export const participate: SkillText = {
  id: 'participate',
  title: 'Participate',
  icon: 'musical-notes-outline',
  summary: 'Step all the way into what you are doing, instead of watching yourself do it.',
  whenToUse: 'When you feel self-conscious, or as if you are on the outside of your own life, looking in.',
  example:
    'At games night, Hugh is so busy wondering how he comes across that he misses his turn. For one round of charades he gives everything to being a penguin. Only afterwards does he notice that he forgot to wonder.',
  keywords: [
    'participate',
    'what skills',
    'join in',
    'flow',
    'self-conscious',
    'awkward',
    'left out',
    'detached',
    'holding back',
    'be present',
    'shy',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Pick an activity',
      text: 'Choose something that you can do right now, for two minutes.',
      options: [
        'Dance to one song',
        'Sing or hum along',
        'Drum on my knees',
        'Scribble with a pen',
        'Play with a pet or a child',
        'Tidy at top speed',
      ],
    },
    {
      kind: 'choose',
      title: 'Meet the commentator',
      text: 'Part of your mind may stand back and comment. What is it likely to say? It can talk while you carry on.',
      options: [
        '"I look silly"',
        '"I\'m doing it wrong"',
        '"This is pointless"',
        '"I have other things to do"',
        '"Is it working yet?"',
      ],
    },
    {
      kind: 'timed',
      title: 'Go all in',
      text: 'Start, and make it a little bigger than feels natural. Let each move lead to the next. If you catch yourself watching, dive back in.',
      seconds: 120,
    },
    {
      kind: 'choose',
      title: 'How far in I got',
      text: 'Was there a moment when there was only the doing?',
      options: ['Most of the time', 'A few seconds', 'Not this time', "I can't tell"],
    },
    {
      kind: 'write',
      title: 'Where I hang back',
      text: 'Name one part of your week that you would like to be more fully in.',
      sample: 'Bath time with the kids.',
    },
  ],
};
