// Adaptive denial: relabelling a craving and putting it off.
import type { SkillText } from '@/types/skill';

export const adaptiveDenial: SkillText = {
  id: 'adaptive-denial',
  title: 'Adaptive Denial',
  icon: 'swap-horizontal-outline',
  summary:
    'Tell yourself that the craving is for something harmless, and wait it out five minutes at a time.',
  whenToUse:
    'When "never again" feels unbearable and reasoning with a craving only feeds it. This is a trick that you play on purpose. It isn\'t for hunger, or for medicine that you need.',
  example:
    'At six o\'clock Ray wants a beer. "What I really want," he announces, "is fizzy water with lime." He makes one with great ceremony. When the thought returns, he tells it, "Not for the next five minutes."',
  keywords: [
    'adaptive denial',
    'craving',
    'delay',
    'put it off',
    'five minutes',
    'want a drink',
    'cigarette',
    'substitute',
    'urge',
    'addiction',
    'one day at a time',
  ],
  cautions: ['SU'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Rename the craving',
      text: 'For a few minutes, you are going to insist that you want something else. What will it be? If what you feel is hunger, skip this skill and eat.',
      options: [
        'A glass of cold water',
        'A strong mint',
        'A cup of tea',
        'Some chewing gum',
        'A shower',
        'A breath of fresh air',
      ],
    },
    {
      kind: 'timed',
      title: 'Overact',
      text: "Tell yourself how badly you want that harmless thing. Be dramatic. If your mind objects, don't debate it. Just say it again.",
      seconds: 15,
    },
    {
      kind: 'read',
      title: 'Enjoy the harmless thing',
      text: 'Get what you picked from the list. Enjoy it as though it were exactly what you had been longing for.',
    },
    {
      kind: 'timed',
      title: 'Only five minutes',
      text: 'Put "never again" to one side. You are only waiting out this timer. Carry on with something else while it runs.',
      seconds: 300,
    },
    {
      kind: 'choose',
      title: 'And the next five',
      text: 'You can put it off as many times as you need. If you are shaking, sweating or confused after stopping a substance, get medical help now.',
      options: [
        "I'll wait another five minutes",
        "I'll try another harmless thing",
        "I'll find company while I wait",
        "I'll get on with my day",
      ],
    },
  ],
};
