// From Values to Action: accumulating positive emotions in the long term.
import type { SkillText } from '@/types/skill';

export const valuesToAction: SkillText = {
  id: 'values-to-action',
  title: 'From Values to Action',
  icon: 'compass-outline',
  summary: 'Pick something that matters to you and shrink it to a step you can take today.',
  whenToUse:
    'When you feel adrift, or your days have little to do with the life you want. In DBT, this is how you work towards a life worth living.',
  example:
    "Owen cares about learning but hasn't studied since school. His goal is an evening class in Spanish. Today's step is only to look up when term starts.",
  keywords: [
    'values',
    'ABC',
    'life worth living',
    'goals',
    'meaning',
    'purpose',
    'empty',
    'lost',
    'direction',
    'long term',
    'accumulate positives',
    'pointless',
    'what matters',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'What matters to me',
      text: 'Choose one part of life to give more room to. You can come back for the others.',
      options: [
        'Close relationships',
        'Family',
        'Health',
        'Learning',
        'Useful work',
        'Creativity',
        'Helping others',
        'Faith or spirit',
        'Adventure',
        'A secure home',
        'Fairness',
        'Belonging',
      ],
    },
    {
      kind: 'timed',
      title: "Check that it's yours",
      text: 'Imagine that nobody would ever praise or criticise you for this. Would you still want it? If not, you might go back and pick again.',
      seconds: 45,
    },
    {
      kind: 'write',
      title: 'How I want to live it',
      text: 'A value is a direction that you keep heading in. Finish this sentence: "I want to be someone who..."',
      sample: 'I want to be someone who keeps learning new things.',
    },
    {
      kind: 'write',
      title: 'A goal on the way',
      text: 'A goal is something you can finish. Name one in that direction that you could reach in a few months.',
      sample: "Complete a beginners' Spanish course.",
    },
    {
      kind: 'write',
      title: 'The steps to it',
      text: 'List a few things that would have to happen, in order. Make the first so small that it takes two minutes.',
      sample: 'Look up term dates. Check the cost. Swap my Tuesday shift. Sign up.',
    },
    {
      kind: 'timed',
      title: 'Take the first one',
      text: "Do the first thing on your list, or put it in your calendar. You don't need to feel ready or sure.",
      seconds: 120,
    },
  ],
};
