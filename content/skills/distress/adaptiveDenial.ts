// Adaptive denial: relabelling a craving and putting it off.
import type { SkillText } from '@/types/skill';

export const adaptiveDenial: SkillText = {
  id: 'adaptive-denial',
  title: 'Adaptive Denial',
  icon: 'swap-horizontal-outline',
  summary:
    'Tell yourself that the craving is for something harmless, and put off the real thing five minutes at a time.',
  whenToUse:
    'When "never again" feels unbearable and reasoning with a craving only feeds it. This is a trick that you play on purpose. It isn\'t for hunger, or for medicine that you need.',
  example:
    'At six o\'clock Ray wants a beer. "What I\'m dying for," he announces, "is fizzy water with lime." He makes one with great ceremony. When the thought returns, he tells it, "Not for the next five minutes."',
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
      text: 'For the next few minutes, you are going to insist that you want something else. What will it be?',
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
      title: 'Ham it up',
      text: "Tell yourself how badly you want that harmless thing. Be dramatic. If your mind objects, don't debate it. Just say it again.",
      seconds: 15,
    },
    {
      kind: 'read',
      title: 'Go and have it',
      text: 'Get the thing you picked. Enjoy it as though it were exactly what you had been longing for.',
    },
    {
      kind: 'timed',
      title: 'Only five minutes',
      text: 'Forget about for ever. You are only waiting out this timer. Carry on with something else while it runs.',
      seconds: 300,
    },
    {
      kind: 'choose',
      title: 'And the next five',
      text: 'You can put it off as many times as you need. If you are shaking, sweating or confused after stopping a substance, get medical help now.',
      options: [
        'Wait another five minutes',
        'Try a different harmless thing',
        'Ring someone while I wait',
        'Get on with my day',
      ],
    },
  ],
};
