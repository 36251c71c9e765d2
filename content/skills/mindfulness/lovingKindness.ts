// Loving kindness: well-wishing that begins with someone easy to love.
import type { SkillText } from '@/types/skill';

export const lovingKindness: SkillText = {
  id: 'loving-kindness',
  title: 'Loving Kindness',
  icon: 'heart-outline',
  summary: 'Practise wishing someone well, starting where it is easy and working round to yourself.',
  whenToUse:
    "When you feel harsh towards yourself or other people. You don't have to feel warm for it to count, and you never have to include someone who harmed you.",
  example:
    'Kind words for herself stick in Rosa\'s throat, so she starts with her baby niece. "May you be safe. May you feel at ease." After a while she tries, "May we both be safe." That is as far as she goes today.',
  keywords: [
    'loving kindness',
    'metta',
    'compassion',
    'self-compassion',
    'self-love',
    'hate myself',
    'resentment',
    'lonely',
    'kindness',
    'goodwill',
    'shame',
    'self-hatred',
    'worthless',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Start where it is easy',
      text: 'Who do you find it easy to care about?',
      options: [
        'A pet',
        'A friend',
        'A child I know',
        'Someone who once helped me',
        'A character from a story',
      ],
    },
    {
      kind: 'choose',
      title: 'Choose a wish',
      text: 'Pick the words that you could most nearly mean.',
      options: [
        'May you be safe and well',
        'May you feel at ease',
        'May today be gentle with you',
        'May you have what you need',
      ],
    },
    {
      kind: 'breathing',
      title: 'Send it to them',
      text: 'Picture them in front of you. Offer your wish once with each breath out, slowly enough to hear it.',
      pace: { in: 4, out: 6 },
      breaths: 6,
    },
    {
      kind: 'timed',
      title: 'Include yourself',
      text: 'Picture yourself next to them, and make the wish for you both. If you can, try it for you alone. If that stings, go back to them.',
      seconds: 60,
    },
    {
      kind: 'timed',
      title: 'Widen the circle',
      text: 'Think of someone you barely know, such as a bus driver or a neighbour. They have hard days too. Offer them the same wish.',
      seconds: 40,
    },
    {
      kind: 'choose',
      title: 'What came up',
      text: 'This practice can stir all sorts, and none of it means that you did it wrong. What was there?',
      options: ['Warmth', 'Sadness', 'Resistance', 'Calm', 'Awkwardness', 'Nothing much'],
      multiple: true,
    },
  ],
};
