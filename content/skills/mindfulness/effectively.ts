// Effectively: the "how" skill of doing what works.
import type { SkillText } from '@/types/skill';

export const effectively: SkillText = {
  id: 'effectively',
  title: 'Effectively',
  icon: 'flag-outline',
  summary: 'Keep your eye on what you want, and do what works in the situation that you are really in.',
  whenToUse: 'When being right, or how things ought to be, is getting in the way of what you need.',
  example:
    'The clinic has lost Gil\'s booking. He wants to tell the receptionist exactly what he thinks of the place. But seeing a doctor matters more, so he asks, "What\'s my best chance of being seen today?"',
  keywords: [
    'effective',
    'how skills',
    'what works',
    'being right',
    'unfair',
    'goal',
    'stubborn',
    'argument',
    'pride',
    'proving a point',
    'frustrated',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I want',
      text: 'Think of a situation where you feel stuck or wronged. When it is over, what do you want to walk away with?',
      sample: 'My deposit back.',
    },
    {
      kind: 'choose',
      title: 'What is pulling me off course',
      text: 'Is anything else competing with that goal?',
      options: [
        'Wanting to be proved right',
        'Wanting them to feel bad',
        "Thinking I shouldn't have to",
        'Not wanting to back down',
        'Wanting it over with',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'How things really are',
      text: 'Describe the people and the rules as they are, fair or not.',
      sample: 'The agent ignores angry calls. They only act on their own form, with photos.',
    },
    {
      kind: 'timed',
      title: 'Play it forward',
      text: 'Imagine doing what you feel like doing. Follow it through to the end. Do you have what you came for?',
      seconds: 30,
    },
    {
      kind: 'write',
      title: 'What could work',
      text: 'Write the move that is most likely to reach your goal and that still fits your values.',
      sample: 'Fill in the form tonight, attach the photos and keep the note polite.',
    },
  ],
};
