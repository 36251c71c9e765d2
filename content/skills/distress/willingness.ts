// Willingness: moving from refusal to doing what is needed.
import type { SkillText } from '@/types/skill';

export const willingness: SkillText = {
  id: 'willingness',
  title: 'Willingness',
  icon: 'enter-outline',
  summary: 'Notice where you have dug in your heels, and choose to do what would help.',
  whenToUse:
    'When you know what would help and everything in you says "I won\'t". DBT calls that wilfulness. Everyone has it at times.',
  example:
    'Ben thinks the parking fine is unfair, so he leaves the letter unopened. He notices his folded arms and admits that opening it feels like losing. He opens it and finds the date for an appeal.',
  keywords: [
    'willing',
    'wilfulness',
    'willfulness',
    'stubborn',
    "don't want to",
    'refusing',
    'giving up',
    'resistance',
    'stuck',
    'control',
    'procrastinating',
  ],
  cautions: ['AC'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Find the "I won\'t"',
      text: 'Wilfulness means refusing to work with things as they are. What shape is yours taking?',
      options: [
        'Doing nothing',
        'Giving up',
        'Insisting on my way',
        'Trying to control everything',
        'Saying "yes, but" to every idea',
        'Doing the opposite of what helps',
      ],
    },
    {
      kind: 'timed',
      title: 'Let it be there',
      text: 'Say, "I\'m digging in right now." Use the tone you would use for the weather. Scolding yourself tends to make you dig deeper.',
      seconds: 15,
    },
    {
      kind: 'write',
      title: 'What feels at risk',
      text: 'Refusing is often a way of guarding something. What are you afraid would happen if you did the thing that would help?',
      sample: 'If I ask for more time, they will see that I am not coping.',
    },
    {
      kind: 'breathing',
      title: 'Loosen your grip',
      text: 'Digging in often shows in the jaw, the shoulders and the hands. As you breathe out, let one of them soften.',
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'write',
      title: 'What is needed',
      text: 'What is the smallest useful thing you are willing to do? This is about what helps, not about obeying anyone.',
      sample: 'Write the first two lines of the email.',
    },
    {
      kind: 'timed',
      title: 'Begin',
      text: 'Start that thing now, or get ready for it. Give it your full effort for one minute, reluctance and all.',
      seconds: 60,
    },
  ],
};
